import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failedWith, type Cause, type Failure } from '../../netbox/failure';
import { failureText } from '../../netbox/failureText';
import { useLargeText } from '../../shared/hooks/useLargeText';
import { space } from '../../shared/theme';
import {
  Button,
  Icon,
  Notice,
  Page,
  ScreenBanner,
  Text,
  type Action,
  type IconName,
} from '../../shared/ui';
import type { Reading } from '../hooks/useResource';
import { useStack } from '../routes';
import { useWorkspace } from '../workspace';

/** These are states of the whole screen. Any other failure is a banner. */
const STATE_ICONS: Partial<Record<Cause['kind'], IconName>> = {
  offline: 'cloud_off',
  unreachable: 'cloud_off',
  forbidden: 'lock',
  gone: 'search_off',
  token: 'key',
};

export type Trouble = Pick<Reading<unknown>, 'failure' | 'retrying'>;

/** The way on from a failure: Edit where the token or the server is wrong, and Retry otherwise. */
function useRemedy({ failure, retrying }: Trouble): Action | undefined {
  const { t } = useTranslation();
  const { profileId, revalidate } = useWorkspace();
  const stack = useStack();
  if (failedWith(failure, 'tooLong')) return undefined;
  return failedWith(failure, 'token', 'version')
    ? { label: t('common.edit'), onPress: () => stack.navigate('ServerForm', { profileId }) }
    : { label: t('common.retry'), onPress: revalidate, busy: retrying };
}

interface ScreenFailureProps {
  reading: Reading<unknown>;
  /** A further way on, shown where the failure fills the screen. */
  children?: ReactNode;
}

/** The failure of what a screen waits for, if any: over what is still shown, or in its place. */
export function ScreenFailure({ reading, children }: ScreenFailureProps) {
  const { t } = useTranslation();
  const action = useRemedy(reading);
  const largeText = useLargeText();
  const { failure, value } = reading;
  if (!failure) return null;
  // In large text, the advice would leave no room for what is still shown.
  if (value !== undefined) return <FailureBanner reading={reading} brief={largeText} />;

  const icon = STATE_ICONS[failure.why.kind];
  const { title, advice } = failureText(failure.why);
  const unseen = failedWith(failure, 'offline', 'unreachable');
  return (
    <Page contentContainerStyle={styles.page}>
      {icon ? (
        <Notice
          icon={icon}
          title={title}
          advice={unseen ? `${t('failures.notStored')} ${advice}` : advice}
          action={action}
        >
          {children}
        </Notice>
      ) : (
        <FailureBanner reading={reading} />
      )}
    </Page>
  );
}

export function FailureBanner({ reading, brief }: { reading: Trouble; brief?: boolean }) {
  const action = useRemedy(reading);
  const { failure } = reading;
  if (!failure) return null;
  const { title, advice } = failureText(failure.why);
  return failedWith(failure, 'offline', 'unreachable') ? (
    <ScreenBanner tone="info" title={title} action={action} />
  ) : (
    <ScreenBanner tone="danger" title={title} advice={brief ? undefined : advice} action={action} />
  );
}

interface PartFailureProps extends Pick<Reading<unknown>, 'retry' | 'retrying'> {
  failure: Failure;
}

/** The failure of one part of a screen, said in that part's own place. */
export function PartFailure({ failure, retry, retrying }: PartFailureProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.part}>
      <Icon name={STATE_ICONS[failure.why.kind] ?? 'error'} size={18} />
      <Text variant="caption" tone="muted" style={styles.words}>
        {failureText(failure.why).title}
      </Text>
      {!failedWith(failure, 'forbidden', 'offline') && (
        <Button variant="plain" label={t('common.retry')} busy={retrying} onPress={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: 0 },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { flex: 1, paddingVertical: space.sm },
});
