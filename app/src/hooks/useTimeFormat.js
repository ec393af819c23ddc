import { getZonedTime } from '@daymoon/domain';
import { useMemo } from 'react';

import { useClock } from '../contexts/ClockContext.js';
import { formatClockTime } from '../i18n/format.js';

/** Returns formatters for the device's zone and its 12 or 24 hour clock. */
export function useTimeFormat() {
  const { timeZone, uses24HourClock } = useClock();

  return useMemo(() => {
    const formatTime = (time) => formatClockTime(time, uses24HourClock);
    const formatInstant = (instantMs) => formatTime(getZonedTime(instantMs, timeZone));
    return {
      formatTime,
      formatInstant,
      formatTimeRange: (startTime, endTime) => `${formatTime(startTime)} – ${formatTime(endTime)}`,
      formatInterval: ({ startMs, endMs }) => `${formatInstant(startMs)} – ${formatInstant(endMs)}`,
    };
  }, [timeZone, uses24HourClock]);
}
