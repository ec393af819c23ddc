import { recoverDeletedTemplates } from '@daymoon/domain';
import { useMemo } from 'react';

import { useClock } from '../../../contexts/ClockContext.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { useEventsFrom } from '../useEventsFrom.js';

/** Returns the stored templates, followed by the deleted ones that `rotation` still uses. */
export function useRotationTemplates(rotation) {
  const templates = useRecords('shiftTemplates');
  const events = useEventsFrom(useClock().today);
  return useMemo(
    () => (rotation ? [...templates, ...recoverDeletedTemplates(rotation, templates, events)] : templates),
    [rotation, templates, events],
  );
}
