import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { StoreContext, useStore } from '../../contexts/StoreContext.js';

const skipSubscription = () => () => {};

/**
 * Unsubscribes `children` from the store while their screen is hidden; they read the current records
 * when it is focused again. `freezeOnBlur` does not apply to the selected tab under a stack screen.
 */
export function FocusedStoreProvider({ children }) {
  const store = useStore();
  const isFocused = useIsFocused();
  const value = useMemo(
    () => (isFocused ? store : { ...store, subscribe: skipSubscription }),
    [store, isFocused],
  );
  return <StoreContext value={value}>{children}</StoreContext>;
}
