import { useIsFocused } from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { recentMomentText } from '../../shared/format';
import { useServices } from '../../shared/services';
import { mostTextScale, useTheme } from '../../shared/theme';
import { Text } from '../../shared/ui';
import { useReachable } from '../hooks/useReachable';
import { useWorkspace } from '../workspace';

/** "Cached · time", for as long as anything on the screen is a copy that may be out of date. */
export function CachedLabel() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { queryClient, cachedSince } = useWorkspace();
  const color = useTheme().hues.yellow.ink;
  const reachable = useReachable();
  const focused = useIsFocused();
  const subscribe = useCallback(
    (changed: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(changed)),
    [queryClient],
  );
  const since = useSyncExternalStore(subscribe, () =>
    focused ? cachedSince(reachable) : undefined,
  );
  if (since === undefined) return null;
  return (
    <Text
      variant="label"
      role="status"
      maxFontSizeMultiplier={mostTextScale.header}
      style={{ color }}
    >
      {t('common.cached', { time: recentMomentText(since, clock.now()) })}
    </Text>
  );
}
