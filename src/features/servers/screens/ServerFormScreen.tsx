import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { RouteProps } from '../../../workspace';
import { ServerForm } from '../components/ServerForm';
import { useProfiles } from '../profiles';

export function ServerFormScreen({ route }: RouteProps<'ServerForm'>) {
  const { t } = useTranslation();
  const profile = useStore(useProfiles().store, state =>
    state.profiles.find(({ id }) => id === route.params?.profileId),
  );
  return (
    <ServerForm
      back
      title={t(profile ? 'servers.edit' : 'servers.add')}
      profile={profile}
      hasSavedToken={profile !== undefined}
    />
  );
}
