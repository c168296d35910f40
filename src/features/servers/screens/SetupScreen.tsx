import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner, Button, Text } from '../../../shared/ui';
import type { RouteProps } from '../../../workspace';
import { ServerForm } from '../components/ServerForm';
import { useProfiles } from '../profiles';

/** Shown while there is no workspace: no server is saved, or the active one has no token. */
export function SetupScreen({ navigation }: RouteProps<'Setup'>) {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const { active, token } = useStore(profiles.store);
  const toServers = () => navigation.navigate('Servers');
  return (
    <ServerForm
      key={active?.id}
      title={t('servers.setup')}
      profile={active}
      hasSavedToken={false}
      accessory={
        active && <Button variant="plain" label={t('servers.title')} onPress={toServers} />
      }
    >
      {!active && <Text tone="muted">{t('servers.prompt')}</Text>}
      {active && token === null && (
        <Banner tone="warning" {...t('servers.faults.token.gone', { returnObjects: true })} />
      )}
      {active && token === undefined && (
        <Banner
          tone="danger"
          {...t('common.storageUnreadable', { returnObjects: true })}
          action={{ label: t('common.retry'), onPress: profiles.load }}
        />
      )}
    </ServerForm>
  );
}
