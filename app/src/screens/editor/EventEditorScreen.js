import {
  createDuplicateDraft,
  createNewDraft,
  createOccurrenceDraft,
  findOccurrence,
  PERIOD_TYPE_ID,
} from '@daymoon/domain';
import { useState } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen.js';
import { useClock, useNowMs } from '../../contexts/ClockContext.js';
import { useStore } from '../../contexts/StoreContext.js';
import { t } from '../../i18n/index.js';
import { PeriodLogEditor } from '../tracking/PeriodLogEditor.js';
import { PoopLogEditor } from '../tracking/PoopLogEditor.js';
import { NewEventEditor } from './NewEventEditor.js';
import { StoredEventEditor } from './StoredEventEditor.js';

/** Returns `null` when `params` name an occurrence that does not exist. */
function createInitialDraft(params, store, { nowMs, timeZone }) {
  if (!params.eventId) {
    const records = { eventTypes: store.getRecords('eventTypes'), calendars: store.getRecords('calendars') };
    return createNewDraft(params, { ...records, nowMs, timeZone });
  }
  const occurrence = findOccurrence(store.getRecord('events', params.eventId), params.date, timeZone);
  const createDraft = params.isDuplicate ? createDuplicateDraft : createOccurrenceDraft;
  return (
    occurrence &&
    createDraft(occurrence, { notesById: store.getSnapshot('notes').getRecordsById(), timeZone })
  );
}

/**
 * The route's params are `{ date, startTime?, endTime?, typeId? }` for a new entry,
 * `{ eventId, date, isDuplicate? }` for an occurrence, or `{ date, poopLogId }` for a poop log.
 * The Period type opens the log of `date` if there is one.
 */
export function EventEditorScreen({ route: { params } }) {
  const { eventId, date, typeId, poopLogId, isDuplicate } = params;
  const store = useStore();
  const { timeZone } = useClock();
  const nowMs = useNowMs();
  const [initialDraft] = useState(() => createInitialDraft(params, store, { nowMs, timeZone }));
  const [hasPeriodLog] = useState(() => store.getRecord('periodLogs', date) !== undefined);

  if (typeId === PERIOD_TYPE_ID && hasPeriodLog) return <PeriodLogEditor date={date} />;
  if (poopLogId) return <PoopLogEditor date={date} poopLogId={poopLogId} />;
  if (!initialDraft)
    return (
      <MissingRecordScreen screenTitle={t('editor.heading.existing')} title={t('editor.missing.title')} />
    );
  if (eventId && !isDuplicate)
    return <StoredEventEditor eventId={eventId} date={date} initialDraft={initialDraft} />;
  return (
    <NewEventEditor
      heading={t(isDuplicate ? 'editor.heading.duplicate' : 'editor.heading.new')}
      initialDraft={initialDraft}
      initialTypeId={typeId}
    />
  );
}
