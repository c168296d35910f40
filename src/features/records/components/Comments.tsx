import { useTranslation } from 'react-i18next';
import { kindOf } from '../../../netbox/kinds';
import { recordComments } from '../../../netbox/records/detail';
import type { RecordDetail } from '../../../netbox/records/model';
import { Button, Panel, Section } from '../../../shared/ui';
import { UnloadedSection, useResource } from '../../../workspace';
import { useCopy } from '../hooks/useCopy';
import { ValueView } from './ValueView';

export function Comments({ record }: { record: RecordDetail }) {
  const { t } = useTranslation();
  const copy = useCopy();
  const apart = useResource(recordComments(record), {
    enabled: kindOf(record.type).hasComments === true,
  });
  const text = record.comments ?? apart.value;
  if (text === undefined && apart.failure) {
    return <UnloadedSection title={t('records.comments')} reading={apart} />;
  }
  if (!text) return null;
  const copyAll = <Button variant="plain" label={t('records.copy')} {...copy.onTap(text)} />;
  return (
    <Section title={t('records.comments')} accessory={copyAll}>
      <Panel>
        <ValueView value={{ as: 'markdown', text }} />
      </Panel>
    </Section>
  );
}
