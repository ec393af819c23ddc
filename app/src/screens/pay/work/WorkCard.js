import { getWorkOverview, isShift, WORK_CHART_WEEK_COUNT } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';

import { Button } from '../../../components/Button.js';
import { StatCard } from '../../../components/StatCard.js';
import { StatFigures } from '../../../components/StatFigures.js';
import { StatPrompt } from '../../../components/StatPrompt.js';
import { RADIUS, SPACING } from '../../../constants/tokens.js';
import { useClock, useNowMs } from '../../../contexts/ClockContext.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { useTypeColor } from '../../../hooks/useTypeColor.js';
import { formatDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { AmountRow } from './AmountRow.js';
import { HoursChart } from './HoursChart.js';
import { createAverageFigure, createHoursFigure } from './workFigures.js';

export function WorkCard({ eventType }) {
  const navigation = useNavigation();
  const color = useTypeColor(eventType.id);
  const events = useRecords('events');
  const addAction = {
    label: t('shifts.addShifts'),
    icon: 'plus',
    onPress: () => navigation.navigate('BulkShifts'),
  };

  return (
    <StatCard icon={eventType.icon} color={color} title={eventType.name}>
      {events.some(isShift) ? (
        <WorkOverview events={events} />
      ) : (
        <StatPrompt message={t('pay.work.prompt')} actions={[addAction]} />
      )}
    </StatCard>
  );
}

function WorkOverview({ events }) {
  const navigation = useNavigation();
  const calendars = useRecords('calendars');
  const { today, weekStart } = useClock();
  const nowMs = useNowMs();
  const { thisWeek, thisMonth, recent, bars, pay } = useMemo(
    () => getWorkOverview({ events, calendars }, { nowMs, today, weekStart }),
    [events, calendars, nowMs, today, weekStart],
  );
  const formatBarStart = (index) => formatDate(bars[index].range.startDate, 'shortDayMonth');

  return (
    <>
      <StatFigures
        figures={[
          createHoursFigure(t('pay.work.thisWeek'), thisWeek),
          createHoursFigure(t('pay.work.thisMonth'), thisMonth),
          createAverageFigure(recent),
        ]}
      />
      <HoursChart
        title={t('pay.work.recentWeeks', { count: WORK_CHART_WEEK_COUNT })}
        summary={recent}
        bars={bars}
        barUnit="week"
        ticks={[
          { text: formatBarStart(0), textAlign: 'left' },
          { text: formatBarStart(WORK_CHART_WEEK_COUNT / 2), textAlign: 'center' },
          { text: t('pay.work.thisWeek'), textAlign: 'right' },
        ]}
      />
      {pay.currencyTotals.map((total) => (
        <MonthPay key={total.currency} total={total} />
      ))}
      <View style={styles.actions}>
        <Button
          mode="contained-tonal"
          onPress={() => navigation.navigate('WorkDetail')}
          style={styles.action}
        >
          {t('pay.work.details')}
        </Button>
        {!calendars.some(({ payRules }) => payRules) && (
          <Button mode="outlined" onPress={() => navigation.navigate('PaySettings')} style={styles.action}>
            {t('pay.work.addPay')}
          </Button>
        )}
      </View>
    </>
  );
}

function MonthPay({ total: { currency, subtotals, amountMinorUnits } }) {
  const { colors } = useTheme();
  const { today } = useClock();
  return (
    <View style={[styles.pay, { backgroundColor: colors.surfaceVariant }]}>
      <AmountRow
        isTotal
        label={t('pay.work.estimatedPay')}
        detail={t('pay.work.payMonth', { month: formatDate(today, 'month') })}
        amountMinorUnits={amountMinorUnits}
        currency={currency}
      />
      <Divider style={[styles.divider, { backgroundColor: colors.outline }]} />
      {subtotals.map((subtotal) => (
        <AmountRow
          key={subtotal.kind}
          label={t(`pay.lineKinds.${subtotal.kind}`)}
          amountMinorUnits={subtotal.amountMinorUnits}
          currency={currency}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pay: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.field },
  divider: { marginVertical: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
