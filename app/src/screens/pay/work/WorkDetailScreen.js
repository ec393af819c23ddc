import { addDaysToDate, getWorkDetail, isDateInRange, SUBRANGE_UNITS } from '@daymoon/domain';
import { useMemo, useState } from 'react';

import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { StatFigures } from '../../../components/StatFigures.js';
import { useClock, useNowMs } from '../../../contexts/ClockContext.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { formatDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { formatUnitRange } from '../formatPay.js';
import { RangeNavigator } from '../RangeNavigator.js';
import { HoursChart } from './HoursChart.js';
import { HoursTotals } from './HoursTotals.js';
import { PayBreakdown } from './PayBreakdown.js';
import { createAverageFigure, createHoursFigure } from './workFigures.js';

const UNIT_OPTIONS = Object.keys(SUBRANGE_UNITS).map((unit) => ({
  value: unit,
  label: t(`pay.units.${unit}`),
}));

function formatTick(barUnit, { startDate, endDate }) {
  if (barUnit === 'day') return formatDate(startDate, 'shortWeekday');
  if (barUnit === 'month') return formatDate(startDate, 'narrowMonth');
  const boundaryDates = new Set([startDate, addDaysToDate(endDate, -1)]);
  return [...boundaryDates].map((date) => formatDate(date, 'day')).join('–');
}

export function WorkDetailScreen({ navigation }) {
  const events = useRecords('events');
  const calendars = useRecords('calendars');
  const { today, weekStart } = useClock();
  const nowMs = useNowMs();
  const [unit, setUnit] = useState('month');
  const [date, setDate] = useState(today);
  const detail = useMemo(
    () => getWorkDetail({ events, calendars }, { unit, date }, { nowMs, weekStart }),
    [events, calendars, unit, date, nowMs, weekStart],
  );
  const isEmpty = detail.summary.shiftCount === 0 && detail.minutesByKind.timeOff === 0;

  const header = (
    <ScreenHeader title={t('pay.detail.title')} exit="back">
      {!isDateInRange(today, detail.range) && (
        <Button mode="contained-tonal" onPress={() => setDate(today)}>
          {t('common.today')}
        </Button>
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <SegmentedControl options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <RangeNavigator unit={unit} range={detail.range} onChangeDate={setDate} />
      {isEmpty ? (
        <EmptyState
          icon="chart-bar"
          title={t(`pay.detail.empty.${unit}`)}
          message={t('pay.detail.empty.message')}
          action={{
            label: t('shifts.addShifts'),
            icon: 'plus',
            onPress: () => navigation.navigate('BulkShifts'),
          }}
        />
      ) : (
        <>
          <SummaryCard unit={unit} detail={detail} />
          <PayBreakdown pay={detail.pay} />
          <HoursTotals detail={detail} />
        </>
      )}
    </Screen>
  );
}

function SummaryCard({ unit, detail: { range, summary, bars } }) {
  const title = formatUnitRange(unit, range, useClock().today);
  const barUnit = SUBRANGE_UNITS[unit];
  const ticks = bars.map((bar) => ({ text: formatTick(barUnit, bar.range), textAlign: 'center' }));

  return (
    <Card isPadded>
      <StatFigures
        figures={[
          createHoursFigure(t('pay.detail.hours'), summary),
          { label: t('pay.detail.shifts'), value: summary.shiftCount },
          createAverageFigure(summary),
        ]}
      />
      {/* The key clears the selected bar when the range changes. */}
      <HoursChart key={title} title={title} summary={summary} bars={bars} barUnit={barUnit} ticks={ticks} />
    </Card>
  );
}
