import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { space } from '../../../shared/theme';
import { Button, ConfirmSheet, Page, Screen, useToast } from '../../../shared/ui';
import type { RouteProps } from '../../../workspace';
import { ProfileCard } from '../components/ProfileCard';
import { useProfiles, type ServerProfile } from '../profiles';

export function ServersScreen({ navigation }: RouteProps<'Servers'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { store, switchTo, remove } = useProfiles();
  const profiles = useStore(store, state => state.profiles);
  const [deleting, setDeleting] = useState<ServerProfile>();
  const sayUnsaved = () => toast(t('common.storageUnwritable.title'));

  return (
    <Screen back title={t('servers.title')}>
      <Page contentContainerStyle={styles.page}>
        {profiles.map(profile => (
          <ProfileCard
            key={profile.id}
            profile={profile}
            onSwitch={() => switchTo(profile.id).catch(sayUnsaved)}
            onEdit={() => navigation.navigate('ServerForm', { profileId: profile.id })}
            onDelete={() => setDeleting(profile)}
          />
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={t('servers.add')}
          onPress={() => navigation.navigate('ServerForm')}
        />
      </Page>
      {deleting && (
        <ConfirmSheet
          title={t('servers.deleteTitle', { name: deleting.name })}
          message={t('servers.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(deleting.id).catch(sayUnsaved)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md, paddingTop: space.md } });
