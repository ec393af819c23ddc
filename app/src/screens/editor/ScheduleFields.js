import {
  countDaysBetween,
  findSpanErrorCode,
  getDraftRecurrence,
  getDurationMinutes,
  getSpanLastDate,
  getSpanOccurrence,
  isWorkDraft,
  setDraftRecurrence,
  setDraftSpan,
  setSpanAllDay,
  setSpanEndTime,
  setSpanLastDate,
  setSpanStartDate,
  setSpanStartTime,
} from '@daymoon/domain';
import { useFormState } from 'react-hook-form';

import { DateField, TimeField } from '../../components/DateTimeFields.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { RepeatRow } from './RepeatRow.js';

function describeLength(span) {
  const dayCount = countDaysBetween(span.startDate, span.endDate);
  if (span.allDay) return t('common.dayCount', { count: dayCount });
  return dayCount > 0 ? t('editor.nextDay') : formatDuration(getDurationMinutes(getSpanOccurrence(span)));
}

function describeSpanError(draft) {
  const errorCode = findSpanErrorCode(draft.span);
  if (errorCode === 'exceedsMaxDuration' && isWorkDraft(draft))
    return t('editor.errors.exceedsMaxShiftDuration');
  return errorCode && t(`editor.errors.${errorCode}`);
}

/** The card with all day, busy, start, end and repeat. */
export function ScheduleFields({ control, draft, onChange }) {
  const { errors, defaultValues } = useFormState({ control });
  const { span } = draft;
  const spanError = describeSpanError(draft);
  const createSpanHandler = (updateSpan) => (value) => onChange(setDraftSpan(draft, updateSpan(span, value)));

  return (
    <RowGroup>
      <SwitchRow
        icon="clock-outline"
        title={t('editor.allDay')}
        subtitle={span.allDay && isWorkDraft(draft) && t('editor.allDayWork')}
        isOn={span.allDay}
        onChange={createSpanHandler(setSpanAllDay)}
      />
      {(span.allDay || !draft.isBusy || !defaultValues.isBusy) && (
        <SwitchRow
          icon="account-clock-outline"
          title={t('editor.busy.label')}
          subtitle={t(draft.isBusy ? 'editor.busy.on' : 'editor.busy.off')}
          isOn={draft.isBusy}
          onChange={(isBusy) => onChange({ ...draft, isBusy })}
        />
      )}
      <ListRow icon="ray-start-arrow" title={t('editor.starts')}>
        <DateField
          label={t('editor.startDate')}
          value={span.startDate}
          onChange={createSpanHandler(setSpanStartDate)}
        />
        {!span.allDay && (
          <TimeField
            label={t('editor.startTime')}
            value={span.startTime}
            onChange={createSpanHandler(setSpanStartTime)}
          />
        )}
      </ListRow>
      <ListRow
        icon="ray-end"
        title={t('editor.ends')}
        subtitle={!spanError && describeLength(span)}
        error={spanError}
      >
        <DateField
          label={t('editor.endDate')}
          value={getSpanLastDate(span)}
          onChange={createSpanHandler(setSpanLastDate)}
        />
        {!span.allDay && (
          <TimeField
            label={t('editor.endTime')}
            value={span.endTime}
            onChange={createSpanHandler(setSpanEndTime)}
          />
        )}
      </ListRow>
      <RepeatRow
        recurrence={getDraftRecurrence(draft)}
        span={span}
        error={errors.repeat && t('editor.errors.hasNoOccurrence')}
        onChange={(recurrence) => onChange(setDraftRecurrence(draft, recurrence))}
      />
    </RowGroup>
  );
}
