import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { IconButton } from '../../components/IconButton.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { getTintColor } from '../../constants/colors.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatWithOptionalYear } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { BarRow } from './BarRow.js';
import { CardSection } from './CardSection.js';

/** One bar for each cycle, with its period drawn solid. */
export function RecentCycles({ cycles, color, onAddPeriod }) {
  const theme = useTheme();
  const { today } = useClock();
  const longestDays = Math.max(...cycles.map(({ cycleDays }) => cycleDays));

  return (
    <>
      <CardSection
        title={t('stats.period.recentCycles')}
        buttons={
          <IconButton
            icon="calendar-plus"
            size={22}
            label={t('tracking.pastPeriod.add')}
            onPress={onAddPeriod}
          />
        }
      >
        {cycles.map(({ startDate, cycleDays, periodDays, isOutlier }) => (
          <BarRow
            key={startDate}
            label={formatWithOptionalYear(startDate, 'shortDayMonth', today)}
            caption={isOutlier && t('stats.period.notAveraged')}
            value={t('common.dayCount', { count: cycleDays })}
            description={t('stats.period.periodLength', { periodDays })}
            bars={[
              {
                fraction: cycleDays / longestDays,
                color: isOutlier ? theme.colors.outlineVariant : getTintColor(theme, color),
              },
              { fraction: periodDays / longestDays, color },
            ]}
          />
        ))}
      </CardSection>
      {cycles.some(({ isOutlier }) => isOutlier) && (
        <SecondaryText>
          {t('stats.period.outlierHint', { minDays: MIN_CYCLE_DAYS, maxDays: MAX_CYCLE_DAYS })}
        </SecondaryText>
      )}
    </>
  );
}
