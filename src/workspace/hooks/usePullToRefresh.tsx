import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../shared/theme';
import { useWorkspace } from '../workspace';

/** The `refreshControl` for any scrolling view of the server's data. */
export function usePullToRefresh() {
  const { refresh } = useWorkspace();
  const theme = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await refresh();
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={theme.muted}
      colors={[theme.accent]}
      progressBackgroundColor={theme.panel}
    />
  );
}
