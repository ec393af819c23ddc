import {
  getEarliestStartMs,
  getFreeTimeInputRange,
  getGroupAvailability,
  getMonthRange,
  isAfterLastEvent,
  listDates,
} from '@daymoon/domain';
import { useMemo, useState } from 'react';

import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { MiniMonth } from '../../../components/MiniMonth.js';
import { RowGroup } from '../../../components/Section.js';
import { useNowMs } from '../../../contexts/ClockContext.js';
import { useOccurrences } from '../../../hooks/useOccurrences.js';
import { formatDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { FreeSlotRow } from '../freeTime/FreeSlotRow.js';
import { LastEntryNotice, LastUpdatedNotice } from '../freeTime/ScheduleNotices.js';
import { SchedulePlaceholder } from '../freeTime/SchedulePlaceholder.js';
import { useFreeTimeOptions } from '../freeTime/useFreeTimeOptions.js';
import { useSharedSchedules } from '../freeTime/useSharedSchedules.js';
import { AvailabilityDay, AvailabilityLegend } from './AvailabilityDay.js';
import { SuggestionList } from './SuggestionList.js';

/** Returns the result of `getGroupAvailability`, or `null` while `schedules` is unknown. */
function useGroupAvailability(schedules, { startDate, endDate }) {
  const ownOccurrences = useOccurrences(getFreeTimeInputRange({ startDate, endDate }));
  const options = useFreeTimeOptions(getEarliestStartMs(useNowMs()));
  return useMemo(() => {
    const dates = listDates(startDate, endDate);
    return schedules && getGroupAvailability(ownOccurrences, schedules, { ...options, dates });
  }, [schedules, ownOccurrences, options, startDate, endDate]);
}

function DaySlotList({ date, slots, isTentative }) {
  return (
    <RowGroup title={t('sharing.findTime.selectedDay')}>
      {slots.length === 0 && (
        <ListRow
          icon="calendar-blank-outline"
          title={formatDate(date, 'weekdayDayMonth')}
          subtitle={t('sharing.findTime.noSlots')}
        />
      )}
      {slots.map((slot) => (
        <FreeSlotRow key={slot.startMs} slot={slot} isTentative={isTentative} />
      ))}
    </RowGroup>
  );
}

/** One month of the free time that the user and `owners` have in common. */
export function GroupAvailability({ owners, month, onChangeMonth }) {
  const range = getMonthRange(month);
  const { schedules, hasError, updatedAtMs } = useSharedSchedules(owners, range);
  const availability = useGroupAvailability(schedules, range);
  const [selectedDate, setSelectedDate] = useState(null);
  const selectedSlots = availability?.slotsByDate.get(selectedDate);
  const isTentativeDate = (date) => schedules?.some((schedule) => isAfterLastEvent(date, schedule));

  const renderDay = (date) => (
    <AvailabilityDay
      date={date}
      slots={availability?.slotsByDate.get(date)}
      isTentative={isTentativeDate(date)}
      isSelected={date === selectedDate}
      onPress={() => setSelectedDate(date === selectedDate ? null : date)}
    />
  );

  return (
    <>
      {schedules && <LastUpdatedNotice updatedAtMs={updatedAtMs} hasError={hasError} />}
      <Card>
        <MiniMonth month={month} onChangeMonth={onChangeMonth} renderDay={renderDay} />
        {schedules && <AvailabilityLegend />}
      </Card>
      {selectedSlots && (
        <DaySlotList date={selectedDate} slots={selectedSlots} isTentative={isTentativeDate(selectedDate)} />
      )}
      {schedules ? (
        <>
          <LastEntryNotice schedules={schedules} endDate={range.endDate} />
          <SuggestionList suggestions={availability.suggestions} owners={owners} month={month} />
        </>
      ) : (
        <SchedulePlaceholder hasError={hasError} errorTitle={t('sharing.findTime.monthUnavailable')} />
      )}
    </>
  );
}
