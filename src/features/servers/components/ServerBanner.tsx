import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/services';
import { ScreenBanner } from '../../../shared/ui';
import { FailureBanner, useStack, type Trouble } from '../../../workspace';
import { useServerTrouble } from '../hooks/useServerCheck';
import { useActiveProfile } from '../profiles';
import { tokenExpiry } from '../tokenExpiry';

/** The one thing most worth saying about the server. `trouble` is the screen's own, if any. */
export function ServerBanner({ trouble }: { trouble?: Trouble }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const stack = useStack();
  const profile = useActiveProfile();
  const worst = useServerTrouble() ?? trouble;
  if (worst) return <FailureBanner reading={worst} />;

  const expiry = profile && tokenExpiry(profile, clock.now());
  if (!profile || !expiry?.isNear) return null;
  return (
    <ScreenBanner
      tone="warning"
      title={expiry.text}
      advice={t('servers.renewToken')}
      action={{
        label: t('common.edit'),
        onPress: () => stack.navigate('ServerForm', { profileId: profile.id }),
      }}
    />
  );
}
