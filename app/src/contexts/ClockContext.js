import { getZonedDate } from '@daymoon/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { readDeviceClock } from '../services/readDeviceClock.js';
import { useSettings } from './StoreContext.js';

const ClockContext = createContext(null);
const NowContext = createContext(null);

export function ClockProvider({ children }) {
  const [deviceClock, setDeviceClock] = useState(readDeviceClock);
  const { nowMs, timeZone, uses24HourClock } = deviceClock;
  const weekStart = useSettings().weekStart ?? deviceClock.weekStart;
  const today = getZonedDate(nowMs, timeZone);

  useEffect(() => {
    const refreshClock = () => setDeviceClock(readDeviceClock());
    const timeoutId = setTimeout(
      refreshClock,
      millisecondsInMinute - (deviceClock.nowMs % millisecondsInMinute),
    );
    const subscription = AppState.addEventListener('change', refreshClock);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [deviceClock]);

  const clock = useMemo(
    () => ({ today, timeZone, weekStart, uses24HourClock }),
    [today, timeZone, weekStart, uses24HourClock],
  );

  return (
    <ClockContext value={clock}>
      <NowContext value={nowMs}>{children}</NowContext>
    </ClockContext>
  );
}

/** Returns `{ today, timeZone, weekStart, uses24HourClock }`. */
export function useClock() {
  return useContext(ClockContext);
}

/** Returns the current instant, and re-renders the caller every minute. */
export function useNowMs() {
  return useContext(NowContext);
}
