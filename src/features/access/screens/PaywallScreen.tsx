import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { ProductId } from '../../../shared/services/billing';
import { makeStyles, space } from '../../../shared/theme';
import { Banner, Button, Notice, Page, Panel, PlaceholderRows, Text } from '../../../shared/ui';
import { useAccess, type Outcome } from '../access';
import { LegalSheet, type LegalText } from '../components/LegalSheet';
import { Masthead, Pitch } from '../components/Pitch';
import { PlanChoice } from '../components/PlanChoice';
import { usePlans } from '../hooks/usePlans';
import { useStoreTasks } from '../hooks/useStoreTasks';

export function PaywallScreen() {
  const styles = useStyles();
  const verdict = useStore(useAccess().store, state => state.verdict);
  const page = useRef<ScrollView>(null);
  // On a small screen, the answer to a tap on Purchase or Restore can land above the view.
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    page.current?.scrollTo({ y: nativeEvent.layout.y - space.md, animated: false });
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <Page ref={page} contentContainerStyle={styles.page}>
        {verdict === 'unconfirmed' ? (
          <Reconnect />
        ) : (
          <Offer lapsed={verdict === 'lapsed'} onNewsPlaced={reveal} />
        )}
      </Page>
    </SafeAreaView>
  );
}

function OutcomeBanner({ outcome }: { outcome: Outcome | 'lapsed' }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone={outcome === 'failed' || outcome === 'unreachable' ? 'danger' : 'warning'}
      {...t(`access.outcomes.${outcome}`, { returnObjects: true })}
    />
  );
}

/** For someone who has paid. It offers nothing to buy. */
function Reconnect() {
  const { t } = useTranslation();
  const { busy, outcome, check, restore } = useStoreTasks();
  return (
    <>
      <Masthead />
      <Notice icon="cloud_off" {...t('access.unconfirmed', { returnObjects: true })} />
      {outcome && <OutcomeBanner outcome={outcome} />}
      <Button label={t('common.retry')} busy={busy === 'check'} onPress={check} />
      <Button
        variant="plain"
        label={t('access.restore')}
        busy={busy === 'restore'}
        onPress={restore}
      />
    </>
  );
}

interface OfferProps {
  lapsed: boolean;
  onNewsPlaced(event: LayoutChangeEvent): void;
}

function Offer({ lapsed, onNewsPlaced }: OfferProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const access = useAccess();
  const { busy, outcome, purchase, restore, forgetOutage } = useStoreTasks();
  const { products, reload } = usePlans(forgetOutage);
  const [preferred, setPreferred] = useState<ProductId>('annual');
  const [legalText, setLegalText] = useState<LegalText>();

  const chosen = products?.find(product => product.id === preferred) ?? products?.[0];
  const storeSilent = products?.length === 0;
  const news = outcome ?? (lapsed ? 'lapsed' : undefined);

  function retry() {
    reload();
    void access.recheck();
  }

  return (
    <>
      <View style={styles.pitch}>
        <Masthead />
        <Pitch />
      </View>
      {news && !(storeSilent && news === 'unreachable') && (
        <View key={news} onLayout={onNewsPlaced}>
          <OutcomeBanner outcome={news} />
        </View>
      )}
      {!products && (
        <Panel>
          <PlaceholderRows count={3} />
        </Panel>
      )}
      {storeSilent && (
        <Banner
          tone="danger"
          {...t('access.outcomes.unreachable', { returnObjects: true })}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {products && chosen && (
        <PlanChoice
          products={products}
          chosen={chosen.id}
          onChoose={id => !busy && setPreferred(id)}
        />
      )}
      <Button
        label={t('access.purchase')}
        disabled={!chosen}
        busy={busy === 'purchase'}
        onPress={() => chosen && purchase(chosen.id)}
      />
      <Text variant="caption" tone="muted" style={styles.terms}>
        {t('access.renewal')}
      </Text>
      <View style={styles.links}>
        <Button
          variant="plain"
          label={t('access.restore')}
          busy={busy === 'restore'}
          onPress={restore}
        />
        {(['terms', 'privacy'] as const).map(text => (
          <Button
            key={text}
            variant="plain"
            label={t(`legal.${text}.title`)}
            onPress={() => setLegalText(text)}
          />
        ))}
      </View>
      {legalText && <LegalSheet text={legalText} onClose={() => setLegalText(undefined)} />}
    </>
  );
}

const useStyles = makeStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.page },
  page: {
    maxWidth: 480,
    justifyContent: 'center',
    gap: space.md,
    paddingTop: space.xxl,
    paddingHorizontal: space.lg,
  },
  // It gives way to a banner, so that the plans and buttons stay under the thumb.
  pitch: { flexGrow: 1, justifyContent: 'center', gap: space.md, paddingBottom: space.sm },
  terms: { textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
