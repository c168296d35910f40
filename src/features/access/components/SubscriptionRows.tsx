import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Platform } from 'react-native';
import { useStore } from 'zustand';
import { dayText, dotted } from '../../../shared/format';
import { useOpenUrl } from '../../../shared/hooks/useOpenUrl';
import { useServices } from '../../../shared/services';
import { Chip, Panel, Row, useToast } from '../../../shared/ui';
import { useAccess } from '../access';
import { useStoreTasks } from '../hooks/useStoreTasks';

const manageUrl = () =>
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

/** The purchase as Settings shows it: its state, the store's own page for it, and Restore. */
export function SubscriptionRows() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const toast = useToast();
  const openUrl = useOpenUrl();
  const entitlement = useStore(useAccess().store, state => state.entitlement);
  const { busy, outcome, restore } = useStoreTasks();

  useEffect(() => {
    if (outcome) toast(t(`access.outcomes.${outcome}.title`));
  }, [outcome, t, toast]);

  if (!entitlement?.productId) return null;
  const { productId, inTrial, expiresAt } = entitlement;
  const plan = t(`access.plans.${productId}.name`);
  // In a grace period the store's date has passed while access goes on.
  const until =
    expiresAt &&
    Date.parse(expiresAt) > clock.now() &&
    t(inTrial ? 'access.trialUntil' : 'access.paidUntil', { date: dayText(expiresAt) });

  return (
    <Panel>
      <Row
        title={t('access.plan')}
        subtitle={dotted(inTrial && plan, until)}
        aside={
          <Chip label={inTrial ? t('access.inTrial') : plan} hue={inTrial ? 'blue' : 'green'} />
        }
      />
      <Row
        title={t('access.manage')}
        role="link"
        cue="open_in_new"
        onPress={() => openUrl(manageUrl())}
      />
      <Row
        title={t('access.restorePurchases')}
        tone="accent"
        aside={busy && <ActivityIndicator aria-hidden />}
        onPress={restore}
      />
    </Panel>
  );
}
