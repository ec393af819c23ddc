import {
  getPoopLogDate,
  getPoopLogTime,
  getZonedTime,
  planPoopLogSave,
  poopLogFormSchema,
} from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DateField, TimeField } from '../../components/DateTimeFields.js';
import { ListRow } from '../../components/ListRow.js';
import { NoteField } from '../../components/NoteField.js';
import { Notice } from '../../components/Notice.js';
import { RowGroup } from '../../components/Section.js';
import { useClock, useNowMs } from '../../contexts/ClockContext.js';
import { useStore } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { formatTimeZone } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { BristolField } from './BristolField.js';
import { FutureDateNotice } from './FutureDateNotice.js';
import { LogEditorScreen } from './LogEditorScreen.js';

function getFormValues(log) {
  return { date: getPoopLogDate(log), time: getPoopLogTime(log), bristol: log.bristol, note: log.note ?? '' };
}

/** Edits the log `poopLogId`, or creates one on `date`. `screenProps` go to `LogEditorScreen`. */
export function PoopLogEditor({ date, poopLogId, ...screenProps }) {
  const store = useStore();
  const commit = useCommit();
  const { timeZone } = useClock();
  const nowMs = useNowMs();
  const [storedLog] = useState(() => store.getRecord('poopLogs', poopLogId));
  const form = useForm({
    resolver: zodResolver(poopLogFormSchema),
    defaultValues: storedLog
      ? getFormValues(storedLog)
      : { date, time: getZonedTime(nowMs, timeZone), bristol: null, note: '' },
  });
  const { control } = form;
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: timeField } = useController({ control, name: 'time' });

  function saveLog(values) {
    return commit((context) => planPoopLogSave({ values, storedLog, timeZone }, context), {
      message: t('tracking.entry.saved'),
    });
  }

  return (
    <LogEditorScreen
      form={form}
      storedLogKey={storedLog && { collection: 'poopLogs', id: storedLog.id }}
      {...screenProps}
      onSave={saveLog}
    >
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title={t('tracking.entry.time')}
          error={dateState.error && t('tracking.entry.dateOutOfRange')}
        >
          <DateField label={t('tracking.entry.date')} value={dateField.value} onChange={dateField.onChange} />
          <TimeField label={t('tracking.entry.time')} value={timeField.value} onChange={timeField.onChange} />
        </ListRow>
      </RowGroup>
      {storedLog && storedLog.tz !== timeZone && (
        <Notice
          severity="info"
          icon="earth"
          message={t('tracking.poop.otherZone', { timeZone: formatTimeZone(storedLog.tz) })}
        />
      )}
      <FutureDateNotice date={dateField.value} />
      <BristolField control={control} />
      <NoteField control={control} name="note" />
    </LogEditorScreen>
  );
}
