import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../shared/theme';
import { Meter } from '../../../shared/ui';
import type { Progress } from '../hooks/usePicture';

/** A bar, or a spinner where nobody knows the file's size. */
export function DownloadMeter({ received, total }: Progress) {
  const { t } = useTranslation();
  const { muted } = useTheme();
  const label = t('gallery.downloading');
  if (!total) return <ActivityIndicator color={muted} aria-label={label} />;
  return <Meter label={label} percent={Math.min(100, (received / total) * 100)} />;
}
