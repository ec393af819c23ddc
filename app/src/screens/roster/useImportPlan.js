import { planImport } from '@daymoon/domain/import';
import { useMemo } from 'react';

import { useClock } from '../../contexts/ClockContext.js';
import { useStore } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { planImportPreference } from '../../services/roster/importPreference.js';

function planStoreImport(store, roster, target, context) {
  const records = { events: store.getRecords('events'), shiftTemplates: store.getRecords('shiftTemplates') };
  return planImport(roster, target, { ...records, ...context });
}

function planPreview(store, roster, target, today) {
  let idCount = 0;
  const createId = () => `preview-${idCount++}`;
  const notesById = store.getSnapshot('notes').getRecordsById();
  return planStoreImport(store, roster, target, { notesById, createId, today });
}

/**
 * Returns the `plan` to preview and `commitImport(message)`. The commit plans again, because a sync may
 * have changed the calendar in between.
 */
export function useImportPlan(roster, target) {
  const store = useStore();
  const commit = useCommit();
  const { today } = useClock();
  const plan = useMemo(() => planPreview(store, roster, target, today), [store, roster, target, today]);

  function commitImport(message) {
    return commit(
      (context) => [
        ...planStoreImport(store, roster, target, { ...context, today }).changes,
        ...planImportPreference(store, roster, target),
      ],
      { message, canUndo: true },
    );
  }

  return { plan, commitImport };
}
