import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

import { useServices } from '../contexts/ServicesContext.js';

/** Returns a scroll view's `refreshControl` element, which runs a sync cycle. */
export function useSyncRefreshControl() {
  const { sync } = useServices();
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runSync() {
    setIsRefreshing(true);
    await sync.requestSync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={runSync}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
