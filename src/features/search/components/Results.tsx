import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failedWith } from '../../../netbox/failure';
import { typeLabel } from '../../../netbox/records/labels';
import { Notice, Page, Panel, PlaceholderRows, Section } from '../../../shared/ui';
import { ScreenFailure, UnloadedSection, useResources, useWorkspace } from '../../../workspace';
import { RowsSection } from '../../records';
import { matchesIn, typesToSearch } from '../searches';

/** The results for one text. It is mounted anew for the next, which cancels its calls. */
export function Results({ text }: { text: string }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [types] = useState(() => typesToSearch(text, workspace));
  const readings = useResources(
    types.map(type => matchesIn(type, text)),
    { priority: 'now' },
  );
  const groups = types.flatMap((type, index) => {
    const reading = readings[index];
    return reading && !failedWith(reading.failure, 'forbidden') ? { type, ...reading } : [];
  });
  const worthShowing = groups.filter(({ value, failure }) => value?.rows.length || failure);

  // Groups stand in the order of their arrival, so that none moves under a finger.
  const [order, setOrder] = useState<string[]>([]);
  const arrivals = worthShowing.map(({ type }) => type).filter(type => !order.includes(type));
  if (arrivals.length > 0) setOrder([...order, ...arrivals]);

  const first = groups[0] ?? readings[0];
  if (first && groups.every(({ value, failure }) => failure && !value?.rows.length)) {
    return <ScreenFailure reading={first} />;
  }

  const searching = groups.some(({ value, failure }) => !value && !failure);
  return (
    <Page keyboardDismissMode="on-drag" fromTop>
      {worthShowing
        .sort((a, b) => order.indexOf(a.type) - order.indexOf(b.type))
        .map(({ type, ...reading }) => {
          const title = typeLabel(type, 'many');
          return reading.value?.rows.length ? (
            <RowsSection
              key={type}
              list={{ type, title, text }}
              page={reading.value}
              reading={reading}
            />
          ) : (
            <UnloadedSection key={type} title={title} reading={reading} />
          );
        })}
      {searching && (
        <Section title={t('search.searching')}>
          <Panel>
            <PlaceholderRows count={2} />
          </Panel>
        </Section>
      )}
      {!searching && worthShowing.length === 0 && (
        <Notice
          icon="search_off"
          title={t('records.noMatches.title', { text })}
          advice={t('records.noMatches.advice')}
        />
      )}
    </Page>
  );
}
