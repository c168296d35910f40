import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Panel, Row, Sheet, Text } from '../../../shared/ui';

export function TokenHelp() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon="help"
        label={t('servers.help.title')}
        onPress={() => setOpen(true)}
        style={styles.opener}
      />
      {open && (
        <Sheet title={t('servers.help.title')} onClose={() => setOpen(false)}>
          <Text>{t('servers.help.where')}</Text>
          <Text>{t('servers.help.write')}</Text>
          <Text>{t('servers.help.permissions')}</Text>
          <Panel>
            {t('servers.help.features', { returnObjects: true }).map(({ feature, types }) => (
              <Row key={feature} title={feature} subtitle={types} />
            ))}
          </Panel>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ opener: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
