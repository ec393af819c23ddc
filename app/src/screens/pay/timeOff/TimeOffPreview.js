import { getOccurrenceKey } from '@daymoon/domain';

import { ExpandableRows } from '../../../components/ExpandableRows.js';
import { Notice } from '../../../components/Notice.js';
import { OccurrenceTile } from '../../../components/OccurrenceTile.js';
import { OptionRow } from '../../../components/OptionRow.js';
import { RowGroup } from '../../../components/Section.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecord } from '../../../contexts/StoreContext.js';
import { useShiftText } from '../../../hooks/useShiftText.js';
import { formatDuration, formatShortDate, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** What saving `timeOff` does, with the options that change it. `preview` comes from `previewTimeOff`. */
export function TimeOffPreview({ timeOff, preview, onChangeField }) {
  const { keptShiftKeys } = timeOff;

  function renderShift(shift) {
    const key = getOccurrenceKey(shift);
    const isKept = keptShiftKeys.includes(key);
    const toggledKeys = isKept ? keptShiftKeys.filter((keptKey) => keptKey !== key) : [...keptShiftKeys, key];
    return (
      <ShiftRow
        key={key}
        shift={shift}
        shouldNameCalendar={shift.event.calendarId !== timeOff.calendarId}
        isSelected={!isKept}
        onPress={() => onChangeField('keptShiftKeys', toggledKeys)}
      />
    );
  }

  return (
    <>
      <EffectNotices kind={timeOff.kind} preview={preview} />
      <ExpandableRows title={t('pay.timeOff.shifts')} items={preview.shifts} renderItem={renderShift} />
      <CountingOptions isPaid={timeOff.isPaid} preview={preview} onChangeField={onChangeField} />
    </>
  );
}

function EffectNotices({ kind, preview: { replacedShifts, restoredShifts, overlaps, countedDayCount } }) {
  const overlapDayCount = new Set(overlaps.flatMap(({ dates }) => dates)).size;
  const sentences = [
    t('pay.timeOff.replacedShifts', { count: replacedShifts.length }),
    restoredShifts.length > 0 && t('pay.timeOff.restoredShifts', { count: restoredShifts.length }),
  ];
  return (
    <>
      <Notice
        severity="info"
        title={t(`pay.timeOff.countedDays.${kind}`, { count: countedDayCount })}
        message={sentences.filter(Boolean).join(' ')}
      />
      {overlapDayCount > 0 && <Notice message={t('pay.timeOff.overlap', { count: overlapDayCount })} />}
    </>
  );
}

function ShiftRow({ shift, shouldNameCalendar, ...rowProps }) {
  const { today } = useClock();
  const { describeOccurrence } = useShiftText();
  const calendar = useRecord('calendars', shift.event.calendarId);
  return (
    <OptionRow
      role="checkbox"
      left={<OccurrenceTile occurrence={shift} />}
      title={formatShortDate(shift.date, today)}
      subtitle={joinDetails([describeOccurrence(shift), shouldNameCalendar && calendar?.name])}
      {...rowProps}
    />
  );
}

function CountingOptions({ isPaid, preview, onChangeField }) {
  const { replacedShifts, paidMinutes, countsShiftDaysOnly, hasDaysWithoutShift } = preview;
  if (replacedShifts.length === 0 && !countsShiftDaysOnly) return null;
  return (
    <RowGroup>
      {replacedShifts.length > 0 && (
        <SwitchRow
          icon="cash"
          title={t('pay.timeOff.isPaid')}
          subtitle={t(isPaid ? 'pay.timeOff.paidHint' : 'pay.timeOff.unpaidHint', {
            duration: formatDuration(paidMinutes),
          })}
          isOn={isPaid}
          onChange={(isOn) => onChangeField('isPaid', isOn)}
        />
      )}
      {hasDaysWithoutShift && (
        <SwitchRow
          icon="calendar-check-outline"
          title={t('pay.timeOff.countsShiftDaysOnly')}
          subtitle={t('pay.timeOff.countsShiftDaysOnlyHint')}
          isOn={countsShiftDaysOnly}
          onChange={(isOn) => onChangeField('countsShiftDaysOnly', isOn)}
        />
      )}
    </RowGroup>
  );
}
