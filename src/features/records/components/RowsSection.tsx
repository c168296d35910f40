import { useTranslation } from 'react-i18next';
import { PREVIEW_ROWS, type ListPage } from '../../../netbox/records/lists';
import { Button, Panel, Section } from '../../../shared/ui';
import { PartFailure, useLinks, useReachable, type Reading, type Routes } from '../../../workspace';
import { RecordRow } from './RecordRow';

interface RowsSectionProps {
  list: Routes['List'] & { title: string };
  page: ListPage;
  /** Says whether the page is a copy that could not be refreshed. */
  reading: Reading<unknown>;
}

/** The count and first rows of a list, and the way to all of it. */
export function RowsSection({ list, page, reading }: RowsSectionProps) {
  const { t } = useTranslation();
  // Where the whole server is away, the screen says so once.
  const failure = useReachable() ? reading.failure : null;
  const seeAll = (
    <Button
      variant="plain"
      label={t('records.seeAll')}
      accessibilityHint={list.title}
      {...useLinks().toList(list)}
    />
  );
  // A list that asks for one record by its id has nothing to count, and no more to see.
  const isSingle = page.count === 1 && list.filter?.id !== undefined;
  return (
    <Section title={list.title} {...(!isSingle && { count: page.count, accessory: seeAll })}>
      <Panel>
        {page.rows.slice(0, PREVIEW_ROWS).map(record => (
          <RecordRow key={record.url} record={record} />
        ))}
        {failure && <PartFailure {...reading} failure={failure} />}
      </Panel>
    </Section>
  );
}
