import {
  countDaysBetween,
  getDayTypeIds,
  getMonth,
  getMonthGridRange,
  layOutDateSpans,
  listMonthGridWeeks,
  PERIOD_TYPE_ID,
} from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { getWorkAppearance } from '../../../components/workAppearance.js';
import { getAccentColor } from '../../../constants/colors.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecordsById } from '../../../contexts/StoreContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { t } from '../../../i18n/index.js';
import { useHealthLogTypeIds } from '../../tracking/useHealthLogTypeIds.js';
import { usePeriodMarks } from '../../tracking/usePeriodMarks.js';
import { useDaySummaries } from '../useDaySummaries.js';
import { describeDay } from './describeDay.js';

function isMultiDay({ event }) {
  return event.allDay && countDaysBetween(event.start, event.end) > 1;
}

function getBadgeText({ timeOffKind, shiftLabel, title }) {
  return timeOffKind ? t(`calendar.timeOffBadges.${timeOffKind}`) : shiftLabel || title;
}

/** Returns the rows of a month grid as `{ days, bars }`, in the shapes that `DayCell` and `EventBars` draw. */
export function useMonthWeeks(month) {
  const theme = useTheme();
  const { today, timeZone, weekStart } = useClock();
  const { formatInstant } = useTimeFormat();
  const eventTypesById = useRecordsById('eventTypes');
  const templatesById = useRecordsById('shiftTemplates');
  const range = getMonthGridRange(month, weekStart);
  const summariesByDate = useDaySummaries(range);
  const periodMarksByDate = usePeriodMarks(range);
  const healthTypeIdsByDate = useHealthLogTypeIds(range);

  function getTypeColor(typeId) {
    const eventType = eventTypesById.get(typeId);
    return eventType ? getAccentColor(theme, eventType.color) : theme.colors.onSurfaceVariant;
  }

  function createBadge(occurrence, isOutsideMonth) {
    const { icon, backgroundColor, textColor } = getWorkAppearance(theme, occurrence, templatesById);
    return {
      icon,
      text: getBadgeText(occurrence.event),
      backgroundColor: isOutsideMonth ? theme.colors.surfaceVariant : backgroundColor,
      textColor: isOutsideMonth ? theme.colors.onSurfaceVariant : textColor,
    };
  }

  function createDay(date) {
    const summary = summariesByDate.get(date);
    const periodMark = periodMarksByDate.get(date);
    const healthTypeIds = healthTypeIdsByDate.get(date) ?? [];
    const isToday = date === today;
    const isOutsideMonth = getMonth(date) !== month;
    // On a period day the drop replaces that type's dot.
    const dotTypeIds = [...getDayTypeIds(summary), ...healthTypeIds].filter(
      (typeId) => !periodMark || typeId !== PERIOD_TYPE_ID,
    );
    return {
      date,
      isToday,
      isOutsideMonth,
      label: describeDay({ date, isToday, summary, periodMark, healthTypeIds }, formatInstant),
      badges: [...summary.shifts, ...summary.timeOff].map((occurrence) =>
        createBadge(occurrence, isOutsideMonth),
      ),
      dotColors: dotTypeIds.map(getTypeColor),
      period: periodMark && { isPredicted: periodMark === 'predicted', color: getTypeColor(PERIOD_TYPE_ID) },
    };
  }

  function listBars(dates) {
    const occurrences = new Set(dates.flatMap((date) => summariesByDate.get(date).events.filter(isMultiDay)));
    return layOutDateSpans([...occurrences], { dates, timeZone }).map(
      ({ interval: { event }, ...segment }) => ({
        ...segment,
        title: event.title,
        color: getTypeColor(event.typeId),
      }),
    );
  }

  return listMonthGridWeeks(month, weekStart).map((dates) => ({
    days: dates.map(createDay),
    bars: listBars(dates),
  }));
}
