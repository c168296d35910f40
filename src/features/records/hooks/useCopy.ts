import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/services';
import { useToast } from '../../../shared/ui';

export function useCopy() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const toast = useToast();

  const copying = (text: string) => () => {
    clipboard.write(text);
    toast(t('records.copied'));
  };

  return {
    /** Props for a value that a tap copies. */
    onTap: (text: string) => ({
      onPress: copying(text),
      accessibilityHint: t('records.copyHint'),
    }),
    /** Props for a value that a tap opens, and a long press copies. */
    onHold: (text: string) => ({
      onLongPress: copying(text),
      accessibilityActions: [{ name: 'copy', label: t('records.copy') }],
      onAccessibilityAction: copying(text),
    }),
  };
}
