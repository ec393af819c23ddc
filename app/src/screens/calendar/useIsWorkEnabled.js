import { WORK_TYPE_ID } from '@daymoon/domain';

import { useRecord } from '../../contexts/StoreContext.js';

export function useIsWorkEnabled() {
  return useRecord('eventTypes', WORK_TYPE_ID)?.enabled ?? true;
}
