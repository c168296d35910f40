import { useEffect, useState, type ComponentProps } from 'react';
import { useController, useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { cleanToken } from '../../../netbox/connection/token';
import { failureText } from '../../../netbox/failureText';
import { bestEffort } from '../../../shared/promises';
import { useServices } from '../../../shared/services';
import { Button, TextField, useToast } from '../../../shared/ui';
import type { CleanFields, FieldFault, TypedFields } from '../serverFields';

type Form = UseFormReturn<TypedFields, unknown, CleanFields>;

interface FormFieldProps extends ComponentProps<typeof TextField> {
  form: Form;
  name: keyof TypedFields;
  /** Another field, whose fault depends on this one. */
  affects?: keyof TypedFields;
  /** Hears how far down the page a field starts. */
  onPlaced(name: keyof TypedFields, top: number): void;
}

function FormField({ form, name, affects, onPlaced, note, ...input }: FormFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: affects } });
  const fault = fieldState.error?.type as FieldFault | undefined;
  const words =
    fault === 'token.incomplete'
      ? failureText({ kind: 'token', fault: 'incomplete' })
      : fault && t(`servers.faults.${fault}`, { returnObjects: true });
  return (
    <View onLayout={({ nativeEvent }) => onPlaced(name, nativeEvent.layout.y)}>
      <TextField
        {...input}
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={words?.title}
        note={words?.advice ?? note}
      />
    </View>
  );
}

interface ServerFieldsProps extends Pick<FormFieldProps, 'form' | 'onPlaced'> {
  hasSavedToken: boolean;
  onSubmit(): void;
}

export function ServerFields({ hasSavedToken, onSubmit, ...common }: ServerFieldsProps) {
  const { form } = common;
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const toast = useToast();
  const [masked, setMasked] = useState(true);
  const { errors } = useFormState({ control: form.control });
  const keepsToken = hasSavedToken && !errors.token;
  const toNext = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

  // The app switcher keeps a picture of the screen.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setMasked(true));
    return () => subscription.remove();
  }, []);

  async function paste() {
    const text = await bestEffort(clipboard.read());
    if (!text) return toast(t('servers.nothingToPaste'));
    form.setValue('token', cleanToken(text) ?? text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormField
        {...toNext}
        {...common}
        name="name"
        label={t('servers.name')}
        placeholder={t('servers.nameExample')}
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('url')}
      />
      <FormField
        {...toNext}
        {...common}
        name="url"
        affects="token"
        label={t('servers.url')}
        placeholder={t('servers.urlExample')}
        inputMode="url"
        mono
        onSubmitEditing={() => form.setFocus('token')}
      />
      <FormField
        {...common}
        name="token"
        label={t('servers.token')}
        placeholder={t(keepsToken ? 'servers.tokenSaved' : 'servers.tokenExample')}
        note={t(keepsToken ? 'servers.tokenKept' : 'servers.tokenNote')}
        secureTextEntry={masked}
        importantForAutofill="no"
        returnKeyType="go"
        mono
        onSubmitEditing={onSubmit}
        trailing={
          <>
            <Button variant="plain" label={t('servers.paste')} onPress={paste} />
            <Button
              variant="plain"
              label={t(masked ? 'servers.show' : 'servers.hide')}
              onPress={() => setMasked(!masked)}
            />
          </>
        }
      />
    </>
  );
}
