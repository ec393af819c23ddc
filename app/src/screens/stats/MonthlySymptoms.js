import { addMonthsToMonth, getLatestSymptomMonth, getMonth, getMonthlySymptomSummary } from '@daymoon/domain';
import { useMemo, useState } from 'react';

import { IconButton } from '../../components/IconButton.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatWithOptionalYear } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatMood, formatSymptom } from '../tracking/formatLogs.js';
import { BarRow } from './BarRow.js';
import { CardSection } from './CardSection.js';

/** The symptoms and moods of one month: at first, the latest month that has any. */
export function MonthlySymptoms({ periodLogs, color }) {
  const { today } = useClock();
  const [selectedMonth, setSelectedMonth] = useState(null);
  const month = selectedMonth ?? getLatestSymptomMonth(periodLogs, today);
  const { symptoms, moods, hasEarlierLogs } = useMemo(
    () => getMonthlySymptomSummary(periodLogs, month, today),
    [periodLogs, month, today],
  );

  const monthButtons = (
    <>
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        disabled={!hasEarlierLogs}
        onPress={() => setSelectedMonth(addMonthsToMonth(month, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        disabled={month >= getMonth(today)}
        onPress={() => setSelectedMonth(addMonthsToMonth(month, 1))}
      />
    </>
  );

  return (
    <>
      <CardSection
        title={t('stats.period.symptomsIn', { month: formatWithOptionalYear(month, 'month', today) })}
        buttons={monthButtons}
      >
        {symptoms.length === 0 && <SecondaryText>{t('stats.period.noSymptoms')}</SecondaryText>}
        <DayCountBars counts={symptoms} formatName={formatSymptom} color={color} />
      </CardSection>
      {moods.length > 0 && (
        <CardSection title={t('stats.period.moods')}>
          <DayCountBars counts={moods} formatName={formatMood} color={color} />
        </CardSection>
      )}
    </>
  );
}

function DayCountBars({ counts, formatName, color }) {
  return counts.map(({ name, dayCount }) => (
    <BarRow
      key={name}
      label={formatName(name)}
      value={t('common.dayCount', { count: dayCount })}
      bars={[{ fraction: dayCount / counts[0].dayCount, color }]}
    />
  ));
}
