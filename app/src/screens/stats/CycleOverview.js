import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '@daymoon/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from '../../components/SecondaryText.js';
import { StatFigures } from '../../components/StatFigures.js';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatDate, formatWithOptionalYear } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { CycleRing } from './CycleRing.js';
import { createDaysFigure } from './formatStats.js';

export function CycleOverview({ insights, color }) {
  return (
    <View style={styles.overview}>
      <CycleRing insights={insights} color={color} />
      <View style={styles.figures}>
        <Prediction insights={insights} />
        <StatFigures
          figures={[
            createDaysFigure(t('stats.period.averageCycle'), insights.averageCycleDays),
            createDaysFigure(t('stats.period.averagePeriod'), insights.averagePeriodDays),
          ]}
        />
      </View>
    </View>
  );
}

function Prediction({ insights: { predictedStartDate, daysUntilPrediction } }) {
  const { today } = useClock();

  if (!predictedStartDate) {
    return (
      <View>
        <Text variant="titleMedium">{t('stats.period.noAverage')}</Text>
        <SecondaryText>
          {t('stats.period.needsTypicalCycle', { minDays: MIN_CYCLE_DAYS, maxDays: MAX_CYCLE_DAYS })}
        </SecondaryText>
      </View>
    );
  }
  if (daysUntilPrediction < 0) {
    const date = formatWithOptionalYear(predictedStartDate, 'dayMonth', today);
    return (
      <Text variant="titleMedium">{t('stats.period.overdue', { date, count: -daysUntilPrediction })}</Text>
    );
  }
  return (
    <View accessible>
      <SecondaryText>{t('stats.period.nextExpected')}</SecondaryText>
      <Text variant="headlineMedium" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {formatDate(predictedStartDate, 'dayMonth')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The figures wrap under the ring when less than `flexBasis` is left for them.
  overview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: 156, gap: SPACING.sm },
});
