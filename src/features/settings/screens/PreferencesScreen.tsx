import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import app from '../../../../app.json';
import { space } from '../../../shared/theme';
import { Page, Panel, Row, Screen, Section, Segments, Text, useToast } from '../../../shared/ui';
import { useStack } from '../../../workspace';
import { LEGAL_TEXTS, LegalSheet, SubscriptionRows, type LegalText } from '../../access';
import { ServerBanner, useActiveProfile } from '../../servers';
import { APPEARANCES, useAppearance } from '../appearance';
import { StoredData } from '../components/StoredData';

function Fact({ title, value }: { title: string; value: string }) {
  return <Row title={title} aside={<Text tone="muted">{value}</Text>} />;
}

function AppearanceChoice() {
  const { t } = useTranslation();
  const toast = useToast();
  const { store, choose } = useAppearance();
  return (
    <Segments
      label={t('settings.appearance')}
      options={APPEARANCES.map(value => ({ value, label: t(`settings.appearances.${value}`) }))}
      value={useStore(store, state => state.choice)}
      onChange={choice => choose(choice).catch(() => toast(t('common.storageUnwritable.title')))}
    />
  );
}

export function PreferencesScreen() {
  const { t } = useTranslation();
  const stack = useStack();
  const profile = useActiveProfile();
  const [legalText, setLegalText] = useState<LegalText>();
  return (
    <Screen title={t('common.tabs.Settings')}>
      <Page>
        <View style={styles.banner}>
          <ServerBanner />
        </View>
        {profile && (
          <Section title={t('settings.server')}>
            <Panel>
              <Row title={profile.name} subtitle={profile.baseUrl} />
              <Fact title={t('settings.serverVersion')} value={profile.serverVersion} />
              <Fact title={t('settings.user')} value={profile.username} />
              <Row
                title={t('servers.title')}
                subtitle={t('settings.serversNote')}
                cue="chevron_right"
                onPress={() => stack.navigate('Servers')}
              />
            </Panel>
          </Section>
        )}
        <Section title={t('settings.subscription')}>
          <SubscriptionRows />
        </Section>
        <Section title={t('settings.appearance')}>
          <AppearanceChoice />
        </Section>
        <Section title={t('settings.storedData')}>
          <StoredData />
        </Section>
        <Section title={t('settings.about')}>
          <Panel>
            <Fact title={t('settings.appVersion')} value={app.version} />
            {LEGAL_TEXTS.map(text => (
              <Row
                key={text}
                title={t(`legal.${text}.title`)}
                cue="chevron_right"
                onPress={() => setLegalText(text)}
              />
            ))}
          </Panel>
        </Section>
      </Page>
      {legalText && <LegalSheet text={legalText} onClose={() => setLegalText(undefined)} />}
    </Screen>
  );
}

// The banner brings its own margins.
const styles = StyleSheet.create({ banner: { marginHorizontal: -space.md } });
