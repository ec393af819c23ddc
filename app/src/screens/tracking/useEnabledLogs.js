import { PERIOD_TYPE_ID, POOP_TYPE_ID } from '@daymoon/domain';

import { useRecord, useRecords } from '../../contexts/StoreContext.js';

const COLLECTIONS_BY_TYPE_ID = { [PERIOD_TYPE_ID]: 'periodLogs', [POOP_TYPE_ID]: 'poopLogs' };
const NO_LOGS = [];

/** Returns the logs of a health type, or none while that type is disabled. */
export function useEnabledLogs(typeId) {
  const logs = useRecords(COLLECTIONS_BY_TYPE_ID[typeId]);
  return useRecord('eventTypes', typeId)?.enabled ? logs : NO_LOGS;
}
