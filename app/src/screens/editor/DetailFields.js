import { getDraftPaidMinutes, isWorkDraft, setDraftCalendar } from '@daymoon/domain';

import { CalendarField } from '../../components/CalendarField.js';
import { InputRow } from '../../components/InputRow.js';
import { RowGroup } from '../../components/Section.js';
import { useRecord } from '../../contexts/StoreContext.js';
import { formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

/** The card with the calendar and, for Work, the shift's label, break and pay multiplier. */
export function DetailFields({ control, draft, onChange }) {
  const calendar = useRecord('calendars', draft.calendarId);
  const isWork = isWorkDraft(draft);
  const isTimedWork = isWork && !draft.span.allDay;
  const hasPay = Boolean(calendar?.payRules) || draft.payMultiplier !== '';
  const paidMinutes = getDraftPaidMinutes(draft);

  return (
    <RowGroup>
      {isWork && (
        <InputRow
          control={control}
          name="shiftLabel"
          errorText={t('editor.errors.shiftLabel')}
          icon="tag-outline"
          title={t('editor.shiftLabel')}
          placeholder={t('editor.noShiftLabel')}
          onChangeText={(shiftLabel) => onChange({ ...draft, shiftLabel })}
        />
      )}
      {isTimedWork && (
        <InputRow
          control={control}
          name="breakMinutes"
          errorText={t('editor.errors.breakMinutes')}
          icon="coffee-outline"
          title={t('editor.break')}
          subtitle={paidMinutes !== null && t('editor.paidTime', { duration: formatDuration(paidMinutes) })}
          unit={t('editor.minutesUnit')}
          placeholder="0"
          inputMode="numeric"
        />
      )}
      {isTimedWork && hasPay && (
        <InputRow
          control={control}
          name="payMultiplier"
          errorText={t('editor.errors.payMultiplier')}
          icon="cash-multiple"
          title={t('editor.payMultiplier')}
          subtitle={t('editor.payMultiplierHint')}
          unit={t('editor.multiplierUnit')}
          placeholder="1"
          inputMode="decimal"
        />
      )}
      <CalendarField
        value={draft.calendarId}
        onChange={(calendarId) => onChange(setDraftCalendar(draft, calendarId))}
      />
    </RowGroup>
  );
}
