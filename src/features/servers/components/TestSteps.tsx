import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CONNECTION_STEPS } from '../../../netbox/connection/identity';
import { failedWith } from '../../../netbox/failure';
import { failureText } from '../../../netbox/failureText';
import { spoken } from '../../../shared/format';
import { space, useTheme } from '../../../shared/theme';
import { Banner, Icon, Panel, Text } from '../../../shared/ui';
import type { TestProgress } from '../hooks/useConnectionTest';

const ICONS = {
  passed: 'check_circle-fill',
  failed: 'cancel',
  waiting: 'radio_button_unchecked',
} as const;

/** The steps of Test & Save as they pass, and the reason where one does not. */
export function TestSteps({ passed, failure }: TestProgress) {
  const { t } = useTranslation();
  const theme = useTheme();
  const colors = { passed: theme.hues.green.ink, failed: theme.danger, waiting: theme.outline };
  // NetBox tells its version only to a token that it accepts.
  const current = failedWith(failure, 'token')
    ? 'user'
    : CONNECTION_STEPS.find(step => passed[step] === undefined);

  const stateOf = (step: (typeof CONNECTION_STEPS)[number]) => {
    if (passed[step] !== undefined) return 'passed';
    if (step !== current) return 'waiting';
    return failure ? 'failed' : 'running';
  };

  return (
    <Panel padded>
      {CONNECTION_STEPS.map(step => {
        const state = stateOf(step);
        const name = t(`servers.steps.${step}`);
        return (
          <View
            key={step}
            role="status"
            aria-label={spoken(name, t(`servers.stepStates.${state}`), passed[step])}
            accessible
            style={styles.step}
          >
            {state === 'running' ? (
              <ActivityIndicator color={theme.accent} aria-hidden />
            ) : (
              <Icon name={ICONS[state]} size={20} color={colors[state]} />
            )}
            <Text tone={state === 'waiting' ? 'muted' : 'ink'}>{name}</Text>
            <Text variant="mono" style={styles.finding}>
              {passed[step]}
            </Text>
          </View>
        );
      })}
      {failure && <Banner tone="danger" {...failureText(failure.why)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  finding: { flexGrow: 1, maxWidth: '100%', textAlign: 'right' },
});
