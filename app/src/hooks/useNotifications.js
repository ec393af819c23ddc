import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useClock } from '../contexts/ClockContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useStore } from '../contexts/StoreContext.js';
import { useIsForeground } from '../contexts/useIsForeground.js';

/** Refreshes the schedule after each edit, and when the account, the day, the zone or the app state changes. */
export function useNotificationSchedule() {
  const { notifications } = useServices();
  const store = useStore();
  const clock = useClock();
  const isForeground = useIsForeground();

  useEffect(() => {
    notifications.refreshSchedule();
    return store.subscribe(notifications.refreshSchedule);
  }, [notifications, store, clock, isForeground]);
}

/** Opens the screen of each notification that the user taps. */
export function useNotificationRouting() {
  const { pushGateway } = useServices().adapters;
  const navigation = useNavigation();

  useEffect(
    () => pushGateway.onReceive(({ route }) => navigation.navigate(route.name, route.params, { pop: true })),
    [pushGateway, navigation],
  );
}
