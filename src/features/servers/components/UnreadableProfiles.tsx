import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, ConfirmSheet, Notice, Page, useToast } from '../../../shared/ui';
import { useProfiles } from '../profiles';

/** Retry cannot mend a damaged list, so the user may also choose to replace it. */
export function UnreadableProfiles() {
  const { t } = useTranslation();
  const toast = useToast();
  const { load, removeAll } = useProfiles();
  const [asking, setAsking] = useState(false);
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <Page>
        <Notice
          icon="error"
          {...t('common.storageUnreadable', { returnObjects: true })}
          action={{ label: t('common.retry'), onPress: load }}
        />
        <Button variant="plain" label={t('servers.startOver')} onPress={() => setAsking(true)} />
      </Page>
      {asking && (
        <ConfirmSheet
          title={t('servers.startOverTitle')}
          message={t('servers.startOverMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => removeAll().catch(() => toast(t('common.storageUnwritable.title')))}
          onClose={() => setAsking(false)}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
