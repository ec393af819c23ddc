import { useTheme } from 'react-native-paper';

import { StatCard } from '../../../components/StatCard.js';
import { StatFigures } from '../../../components/StatFigures.js';
import { blendColors } from '../../../constants/colors.js';
import { t } from '../../../i18n/index.js';
import { createDaysFigure } from '../../stats/formatStats.js';
import { ProportionBar } from '../ProportionBar.js';

const PLANNED_OPACITY = 0.45;

export function VacationCard({ summary: { takenDays, plannedDays, remainingDays } }) {
  const { colors } = useTheme();
  const hasAllowance = remainingDays !== null;
  const remainingLabel = t(remainingDays < 0 ? 'pay.overview.exceeded' : 'pay.overview.remaining');

  return (
    <StatCard icon="beach" color={colors.secondary} title={t('pay.timeOff.kinds.vacation')}>
      <StatFigures
        figures={[
          createDaysFigure(t('pay.overview.taken'), takenDays),
          createDaysFigure(t('pay.overview.planned'), plannedDays),
          createDaysFigure(remainingLabel, hasAllowance ? Math.abs(remainingDays) : null),
        ]}
      />
      {hasAllowance && (
        <ProportionBar
          parts={[
            { value: takenDays, color: colors.secondary },
            { value: plannedDays, color: blendColors(colors.secondary, colors.surface, PLANNED_OPACITY) },
            { value: remainingDays, color: colors.outlineVariant },
          ]}
        />
      )}
    </StatCard>
  );
}
