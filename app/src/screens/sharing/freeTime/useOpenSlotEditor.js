import { getZonedDate, getZonedTime, PERSONAL_TYPE_ID } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';

import { useClock } from '../../../contexts/ClockContext.js';

/** Returns a function that opens the editor for a new event that fills a free slot. */
export function useOpenSlotEditor() {
  const navigation = useNavigation();
  const { timeZone } = useClock();

  return ({ startMs, endMs }) =>
    navigation.navigate('EventEditor', {
      typeId: PERSONAL_TYPE_ID,
      date: getZonedDate(startMs, timeZone),
      startTime: getZonedTime(startMs, timeZone),
      endTime: getZonedTime(endMs, timeZone),
    });
}
