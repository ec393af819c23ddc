import { addDaysToDate, addMonthsToMonth, getMonth, getMonthRange, getWeekRange } from '@daymoon/domain';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { DateField } from '../../components/DateTimeFields.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/Section.js';
import { useClock } from '../../contexts/ClockContext.js';
import { t } from '../../i18n/index.js';

/** Edits `range`, whose `endDate` is exclusive. `children` are further rows of the same group. */
export function DateRangeFields({ range, error, onChange, children }) {
  const { today, weekStart } = useClock();
  const presetRanges = {
    thisMonth: getMonthRange(getMonth(today)),
    lastMonth: getMonthRange(addMonthsToMonth(getMonth(today), -1)),
    thisWeek: getWeekRange(today, weekStart),
    lastWeek: getWeekRange(addDaysToDate(today, -7), weekStart),
  };

  return (
    <>
      <ChipGroup isScrollable>
        {Object.entries(presetRanges).map(([name, presetRange]) => (
          <Chip
            key={name}
            label={t(`roster.export.ranges.${name}`)}
            isSelected={presetRange.startDate === range.startDate && presetRange.endDate === range.endDate}
            onPress={() => onChange(presetRange)}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        <ListRow icon="ray-start-arrow" title={t('roster.export.firstDay')}>
          <DateField
            label={t('roster.export.firstDay')}
            value={range.startDate}
            onChange={(startDate) => onChange({ ...range, startDate })}
          />
        </ListRow>
        <ListRow icon="ray-end" title={t('roster.export.lastDay')} error={error}>
          <DateField
            label={t('roster.export.lastDay')}
            value={addDaysToDate(range.endDate, -1)}
            onChange={(lastDate) => onChange({ ...range, endDate: addDaysToDate(lastDate, 1) })}
          />
        </ListRow>
        {children}
      </RowGroup>
    </>
  );
}
