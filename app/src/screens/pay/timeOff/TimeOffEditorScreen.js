import {
  createTimeOffValues,
  findOccurrence,
  getCalendarIdForType,
  getTimeOffValues,
  hasValidTimeOffDates,
  previewTimeOff,
  timeOffFormSchema,
} from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DeleteButton } from '../../../components/DeleteButton.js';
import { EditorScreen } from '../../../components/EditorScreen.js';
import { Footnote } from '../../../components/Footnote.js';
import { MissingRecordScreen } from '../../../components/MissingRecordScreen.js';
import { NoteField } from '../../../components/NoteField.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecord, useRecords, useStore } from '../../../contexts/StoreContext.js';
import { useEditorCompletion } from '../../../hooks/useEditorCompletion.js';
import { t } from '../../../i18n/index.js';
import { TimeOffFields } from './TimeOffFields.js';
import { TimeOffPreview } from './TimeOffPreview.js';
import { useTimeOffActions } from './useTimeOffActions.js';

/** Returns `null` when `eventId` names time off that does not exist. */
function readInitialValues({ eventId, date }, occurrence, store) {
  if (!eventId) {
    const calendarId = getCalendarIdForType({ kind: 'work' }, store.getRecords('calendars'));
    return createTimeOffValues({ date, calendarId });
  }
  const notesById = store.getSnapshot('notes').getRecordsById();
  return occurrence && getTimeOffValues(occurrence, { events: store.getRecords('events'), notesById });
}

/** The route's params are `{ date }` for new time off, or `{ date, eventId }` for stored time off. */
export function TimeOffEditorScreen({ route: { params } }) {
  const store = useStore();
  const { timeZone } = useClock();
  const occurrence = findOccurrence(useRecord('events', params.eventId), params.date, timeZone);
  const [initialValues] = useState(() => readInitialValues(params, occurrence, store));
  const title = t(params.eventId ? 'pay.timeOff.edit' : 'pay.timeOff.add');

  if (!initialValues) return <MissingRecordScreen screenTitle={title} title={t('pay.timeOff.missing')} />;
  return <TimeOffEditor title={title} occurrence={occurrence} initialValues={initialValues} />;
}

/** If another device deletes the time off meanwhile, `occurrence` becomes `null` and saving adds it again. */
function TimeOffEditor({ title, occurrence, initialValues }) {
  const events = useRecords('events');
  const { saveTimeOff, deleteTimeOff } = useTimeOffActions(occurrence);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(timeOffFormSchema),
    defaultValues: initialValues,
  });
  const timeOff = useWatch({ control });
  const { isFinishing, finishEditing } = useEditorCompletion(formState.isDirty);
  const setField = (name, value) => setValue(name, value, { shouldDirty: true });

  return (
    <EditorScreen
      title={title}
      isSaveDisabled={isFinishing}
      onSave={handleSubmit((values) => finishEditing(() => saveTimeOff(values)))}
    >
      <TimeOffFields timeOff={timeOff} onChangeField={setField} />
      {hasValidTimeOffDates(timeOff) && (
        <TimeOffPreview
          timeOff={timeOff}
          preview={previewTimeOff({ timeOff, events, occurrence })}
          onChangeField={setField}
        />
      )}
      <NoteField control={control} name="noteText" />
      <Footnote icon="account-multiple-outline">{t('pay.timeOff.privacy')}</Footnote>
      {occurrence && (
        <DeleteButton disabled={isFinishing} onPress={() => finishEditing(deleteTimeOff)}>
          {t('pay.timeOff.delete')}
        </DeleteButton>
      )}
    </EditorScreen>
  );
}
