import { useTranslation } from 'react-i18next';
import { exactCountText } from '../../../netbox/pictures/addressSpace';
import { addressFields, MOST_ROWS, prefixUsage } from '../../../netbox/pictures/prefix';
import type { PrefixUsage } from '../../../netbox/pictures/prefix';
import type { PrefixPicture } from '../../../netbox/records/model';
import { numberText } from '../../../shared/format';
import { Panel, Section } from '../../../shared/ui';
import { UnloadedSection, useResource } from '../../../workspace';
import { FieldsSection } from '../components/FieldsSection';
import { Gauge, GaugePlaceholder } from './Gauge';

function PrefixGauge({ usage }: { usage: PrefixUsage }) {
  const { t } = useTranslation();
  const [first = '', second] = usage.counts
    .filter(({ of, count }) => of !== 'ranges' || count > 0)
    .map(({ of, count }) =>
      t(`pictures.prefix.counts.${of}`, { count, amount: numberText(count) }),
    );
  const counts = second ? t('pictures.prefix.both', { first, second }) : first;

  function words() {
    switch (usage.basis) {
      case 'marked':
        return { amounts: t('pictures.prefix.marked') };
      case 'counted':
        return {
          amounts: t('pictures.prefix.used', {
            used: exactCountText(usage.used),
            capacity: exactCountText(usage.capacity),
          }),
          // Nothing tells a token that it sees only some addresses, so the figure names its source.
          note: t('pictures.prefix.seen', { counts }),
        };
      case 'tooMany':
        return {
          amounts: counts,
          note: t('pictures.prefix.tooMany', { rows: numberText(MOST_ROWS) }),
        };
      case 'unreadable':
        return { amounts: counts, note: t(`pictures.prefix.unreadable.${usage.part}`) };
    }
  }

  return <Gauge label={t('pictures.prefix.addressesUsed')} percent={usage.percent} {...words()} />;
}

export function PrefixSection({ picture }: { picture: PrefixPicture }) {
  const { t } = useTranslation();
  const reading = useResource(prefixUsage(picture));
  const title = t('pictures.prefix.title');
  const fields = addressFields(picture);
  return (
    <>
      {reading.value ? (
        <Section title={title}>
          <Panel>
            <PrefixGauge usage={reading.value} />
          </Panel>
        </Section>
      ) : (
        <UnloadedSection
          title={title}
          reading={reading}
          placeholder={<GaugePlaceholder withNote />}
        />
      )}
      {fields.length > 0 && (
        <FieldsSection title={t('pictures.prefix.addressSpace')} fields={fields} />
      )}
    </>
  );
}
