import { getCalendarIdForType, isHealthType, WORK_TYPE_ID } from '@daymoon/domain';
import { useMemo, useState } from 'react';

import { useRecords, useStore } from '../../contexts/StoreContext.js';
import { getImportPreference } from '../../services/roster/importPreference.js';

export function listImportTypes(eventTypes) {
  return eventTypes.filter((eventType) => eventType.enabled && !isHealthType(eventType));
}

/**
 * Returns the `target` of `planImport`, at first that of the last import, and
 * `updateTarget({ calendarId?, typeId?, shouldReplace? })`.
 */
export function useImportTarget() {
  const store = useStore();
  const calendars = useRecords('calendars');
  const eventTypes = useRecords('eventTypes');
  const [selection, setSelection] = useState(() => ({ ...getImportPreference(store), shouldReplace: true }));

  const target = useMemo(() => {
    const eventType =
      listImportTypes(eventTypes).find(({ id }) => id === selection.typeId) ??
      eventTypes.find(({ id }) => id === WORK_TYPE_ID);
    const calendarId =
      calendars.find(({ id }) => id === selection.calendarId)?.id ??
      getCalendarIdForType(eventType, calendars);
    return { calendarId, eventType, shouldReplace: selection.shouldReplace };
  }, [selection, calendars, eventTypes]);

  return { target, updateTarget: (fields) => setSelection({ ...selection, ...fields }) };
}
