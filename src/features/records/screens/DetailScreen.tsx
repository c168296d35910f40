import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../netbox/failure';
import { recordDetail } from '../../../netbox/records/detail';
import { Page, PlaceholderRows, Screen } from '../../../shared/ui';
import {
  CachedLabel,
  ScreenFailure,
  UnloadedSection,
  useResource,
  type RouteProps,
} from '../../../workspace';
import { BookmarkStar, RemoveBookmark } from '../../bookmarks';
import { DetailHeading } from '../components/DetailHeading';
import { DetailPage } from '../components/DetailPage';
import { useHeadStart } from '../hooks/useHeadStart';

export function DetailScreen({ route: { params: link } }: RouteProps<'Detail'>) {
  const { t } = useTranslation();
  const reading = useResource(recordDetail(link), { priority: 'now' });
  const { value: record, failure } = reading;
  const [nameHidden, setNameHidden] = useState(false);
  useHeadStart(link);

  const named = record ?? link;
  const unavailable = !record && failure !== null;
  return (
    <Screen
      back
      title={nameHidden || unavailable ? named.display : undefined}
      note={record && <CachedLabel />}
      accessory={record && <BookmarkStar record={record} />}
    >
      <ScreenFailure reading={reading}>
        {failedWith(failure, 'gone') && <RemoveBookmark record={link} />}
      </ScreenFailure>
      {record && (
        <DetailPage record={record} highlight={link.highlight} onNameHidden={setNameHidden} />
      )}
      {!record && !failure && (
        <Page>
          <DetailHeading record={link} />
          <UnloadedSection
            title={t('common.loading')}
            reading={reading}
            placeholder={<PlaceholderRows count={4} />}
          />
        </Page>
      )}
    </Screen>
  );
}
