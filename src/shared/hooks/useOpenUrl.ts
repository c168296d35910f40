import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../ui/Toast';

/** Only web, mail and phone links may leave the app. */
export const isOpenableUrl = (url: string) => /^(https?:\/\/|mailto:|tel:)\S+$/i.test(url);

export function useOpenUrl() {
  const { t } = useTranslation();
  const toast = useToast();
  return (url: string) => {
    const refuse = () => toast(t('common.cannotOpen'));
    if (isOpenableUrl(url)) Linking.openURL(url).catch(refuse);
    else refuse();
  };
}
