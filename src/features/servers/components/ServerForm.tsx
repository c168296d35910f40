import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bestEffort } from '../../../shared/promises';
import { column, space } from '../../../shared/theme';
import { Banner, Button, ConfirmSheet, Hairline, Page, Screen } from '../../../shared/ui';
import { useStack } from '../../../workspace';
import { useConnectionTest } from '../hooks/useConnectionTest';
import { useOutcomeInView } from '../hooks/useOutcomeInView';
import { useProfiles, type ServerProfile } from '../profiles';
import { serverFields, type CleanFields, type FieldFault } from '../serverFields';
import { ServerFields } from './ServerFields';
import { TestSteps } from './TestSteps';
import { TokenHelp } from './TokenHelp';

interface ServerFormProps {
  title: string;
  /** The profile to edit. Without one, the form adds a profile. */
  profile: ServerProfile | undefined;
  hasSavedToken: boolean;
  /** Whether the form was opened from another screen, to which it returns. */
  back?: boolean;
  accessory?: ReactNode;
  /** Stands above the fields. */
  children?: ReactNode;
}

export function ServerForm({ profile, hasSavedToken, children, ...screen }: ServerFormProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const profiles = useProfiles();
  const test = useConnectionTest();
  const outcome = useOutcomeInView();
  const paddingBottom = useSafeAreaInsets().bottom + space.md;
  const submitting = useRef(false);
  const [storageFault, setStorageFault] = useState<'storageUnreadable' | 'storageUnwritable'>();
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const form = useForm({
    defaultValues: { name: profile?.name ?? '', url: profile?.baseUrl ?? '', token: '' },
    resolver: serverFields(hasSavedToken ? profile?.baseUrl : undefined),
    // Focus would bring the keyboard back, over the words under the field.
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting } = form.formState;

  usePreventRemove(screen.back === true && isDirty && !saved, ({ data }) =>
    setLeaving(data.action),
  );
  useEffect(() => {
    if (saved && stack.isFocused() && stack.canGoBack()) stack.goBack();
  }, [saved, stack]);
  // Typing ends the test: it would save the old values, and a wrong address can take 15 seconds.
  const onTyped = useEffectEvent(() => {
    test.stop();
    outcome.release();
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => onTyped() }),
    [form],
  );

  async function testAndSave({ name, baseUrl, token: typed }: CleanFields) {
    outcome.follow([]);
    const token = typed ?? (profile && (await bestEffort(profiles.tokenOf(profile))));
    if (token === undefined) return setStorageFault('storageUnreadable');
    if (token === null) return form.setError('token', { type: 'token.gone' satisfies FieldFault });

    const identity = await test.run({ baseUrl, token });
    if (!identity) return;
    await profiles.save({ id: profile?.id, name, baseUrl, token, identity }).then(
      () => setSaved(true),
      () => setStorageFault('storageUnwritable'),
    );
  }

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    Keyboard.dismiss();
    test.reset();
    setStorageFault(undefined);
    await form.handleSubmit(testAndSave, faults => outcome.follow(Object.keys(faults)))();
    submitting.current = false;
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Screen {...screen}>
        <Page {...outcome.pageProps} contentContainerStyle={styles.page}>
          {children}
          <ServerFields
            form={form}
            hasSavedToken={hasSavedToken}
            onSubmit={submit}
            onPlaced={outcome.placeField}
          />
          <TokenHelp />
          {test.progress && <TestSteps {...test.progress} />}
          {storageFault && (
            <Banner
              tone="danger"
              {...t(`common.${storageFault}`, { returnObjects: true })}
              action={{ label: t('common.retry'), onPress: submit }}
            />
          )}
        </Page>
        <Hairline />
        <View style={[styles.footer, { paddingBottom }]}>
          <Button label={t('servers.testAndSave')} busy={isSubmitting} onPress={submit} />
        </View>
      </Screen>
      {leaving && (
        <ConfirmSheet
          {...t('servers.discard', { returnObjects: true })}
          onConfirm={() => stack.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  footer: { ...column, paddingHorizontal: space.lg, paddingTop: space.sm },
});
