import { useTranslation } from 'react-i18next';
import { Button, Panel, Section } from '../../../shared/ui';
import { useCopy } from '../hooks/useCopy';
import { ValueView } from './ValueView';

export function Comments({ text }: { text: string }) {
  const { t } = useTranslation();
  const copyAll = <Button variant="plain" label={t('records.copy')} {...useCopy().onTap(text)} />;
  return (
    <Section title={t('records.comments')} accessory={copyAll}>
      <Panel>
        <ValueView value={{ as: 'markdown', text }} />
      </Panel>
    </Section>
  );
}
