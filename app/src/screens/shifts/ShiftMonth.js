import { getOccurrenceSpan, getZonedDate, isWorkOccurrence } from '@daymoon/domain';
import useLatestCallback from 'use-latest-callback';

import { MiniMonth } from '../../components/MiniMonth.js';
import { useClock } from '../../contexts/ClockContext.js';
import { ShiftDay } from './ShiftDay.js';

/** A shift is marked on its start date, and an all-day event on each of its dates. */
function isMarkedOnDate(occurrence, date, timeZone) {
  if (!occurrence.event.allDay) return getZonedDate(occurrence.startMs, timeZone) === date;
  const { startDate, endDate } = getOccurrenceSpan(occurrence);
  return date >= startDate && date < endDate;
}

/** A month that highlights `selectedShifts`, the ones being edited, and marks the Work `occurrences`. */
export function ShiftMonth({
  month,
  onChangeMonth,
  selectedShifts = [],
  occurrences,
  conflicts = [],
  templates,
  onPressDate,
}) {
  const { timeZone } = useClock();
  const workOccurrences = occurrences.filter(isWorkOccurrence);
  const templatesById = new Map(templates.map((template) => [template.id, template]));
  const pressDate = useLatestCallback((date) => onPressDate(date));

  function renderDay(date) {
    const isMarked = (occurrence) => isMarkedOnDate(occurrence, date, timeZone);
    const dayShifts = selectedShifts.filter(isMarked);
    return (
      <ShiftDay
        date={date}
        selectedShifts={dayShifts}
        existingOccurrences={workOccurrences.filter(isMarked)}
        templatesById={templatesById}
        isSelected={onPressDate && dayShifts.length > 0}
        isFlagged={conflicts.some(({ shift }) => isMarked(shift))}
        onPressDate={onPressDate && pressDate}
      />
    );
  }

  return <MiniMonth month={month} onChangeMonth={onChangeMonth} renderDay={renderDay} />;
}
