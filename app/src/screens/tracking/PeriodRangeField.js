import {
  getMonth,
  getMonthRange,
  listPeriodRangeDates,
  MAX_PERIOD_RANGE_DAYS,
  PERIOD_TYPE_ID,
  selectPeriodRangeDate,
} from '@daymoon/domain';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Icon, useTheme } from 'react-native-paper';

import { Card } from '../../components/Card.js';
import { MiniDay } from '../../components/MiniDay.js';
import { MiniMonth } from '../../components/MiniMonth.js';
import { Notice } from '../../components/Notice.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useTypeColor } from '../../hooks/useTypeColor.js';
import { formatShortDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { usePeriodMarks } from './usePeriodMarks.js';

/** Selects the form's `range` on a month grid. Days after today cannot be selected. */
export function PeriodRangeField({ control }) {
  const { colors } = useTheme();
  const periodColor = useTypeColor(PERIOD_TYPE_ID);
  const { today } = useClock();
  const [month, setMonth] = useState(getMonth(today));
  const periodMarks = usePeriodMarks(getMonthRange(month));
  const { field, fieldState } = useController({ control, name: 'range' });
  const range = field.value;

  function selectDate(date) {
    selectionAsync();
    field.onChange(selectPeriodRangeDate(range, date));
  }

  function renderDay(date) {
    if (date > today) return <MiniDay date={date} textColor={colors.onSurfaceDisabled} />;
    const isSelected = range !== null && range.firstDate <= date && date <= range.lastDate;
    const isLogged = periodMarks.get(date) === 'logged';
    return (
      <MiniDay
        date={date}
        description={isLogged && t('tracking.pastPeriod.logged')}
        isSelected={isSelected}
        backgroundColor={isSelected ? periodColor : undefined}
        textColor={isSelected ? colors.surface : undefined}
        onPress={() => selectDate(date)}
      >
        {(isSelected || isLogged) && (
          <Icon source="water" size={12} color={isSelected ? colors.surface : periodColor} />
        )}
      </MiniDay>
    );
  }

  return (
    <>
      <Notice
        severity={fieldState.invalid ? 'error' : 'info'}
        icon={fieldState.invalid ? undefined : 'calendar-range'}
        {...describeRange(range, fieldState.invalid, today)}
      />
      <Card>
        <MiniMonth month={month} onChangeMonth={setMonth} renderDay={renderDay} />
      </Card>
    </>
  );
}

function describeRange(range, isInvalid, today) {
  if (!range)
    return { title: t('tracking.pastPeriod.question'), message: t('tracking.pastPeriod.instruction') };
  const firstDate = formatShortDate(range.firstDate, today);
  const lastDate = formatShortDate(range.lastDate, today);
  if (firstDate === lastDate)
    return { title: firstDate, message: t('tracking.pastPeriod.lastDayInstruction') };
  return {
    title: t('tracking.pastPeriod.range', { firstDate, lastDate }),
    message: isInvalid
      ? t('tracking.pastPeriod.tooLong', { maxDays: MAX_PERIOD_RANGE_DAYS })
      : t('common.dayCount', { count: listPeriodRangeDates(range).length }),
  };
}
