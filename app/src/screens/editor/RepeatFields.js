import { buildDayParts, listMonthlyModes } from '@daymoon/domain';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField } from '../../components/DateTimeFields.js';
import { FieldError } from '../../components/FieldError.js';
import { InputRow } from '../../components/InputRow.js';
import { ListRow } from '../../components/ListRow.js';
import { OptionRow } from '../../components/OptionRow.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { t } from '../../i18n/index.js';
import { describeRuleDays } from './describeRecurrence.js';
import { WeekdayPicker } from './WeekdayPicker.js';

const END_MODES = ['never', 'date', 'count'];

function WeekdaysField({ control }) {
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <View style={styles.block}>
      <WeekdayPicker value={field.value} onChange={field.onChange} />
      <FieldError message={fieldState.error && t('editor.errors.weekdays')} />
    </View>
  );
}

function MonthlyModeField({ control, startDate }) {
  const { weekStart } = useClock();
  const { field } = useController({ control, name: 'monthlyMode' });

  return listMonthlyModes(startDate).map((monthlyMode) => {
    const selection = { frequency: 'MONTHLY', monthlyMode };
    const days = describeRuleDays({ ...selection, ...buildDayParts(selection, startDate) }, weekStart);
    return (
      <OptionRow
        key={monthlyMode}
        title={t('editor.repeat.monthlyOption', { days })}
        isSelected={monthlyMode === field.value}
        onPress={() => field.onChange(monthlyMode)}
      />
    );
  });
}

function EndFields({ control }) {
  const { field: endMode } = useController({ control, name: 'endMode' });
  const { field: untilDate, fieldState } = useController({ control, name: 'untilDate' });
  const count = useWatch({ control, name: 'count' });

  return (
    <>
      <View style={styles.block}>
        <SegmentedControl
          options={END_MODES.map((value) => ({ value, label: t(`editor.repeat.endMode.${value}`) }))}
          value={endMode.value}
          onChange={endMode.onChange}
        />
      </View>
      {endMode.value === 'date' && (
        <ListRow
          title={t('editor.repeat.untilDate')}
          error={fieldState.error && t('editor.errors.hasNoOccurrence')}
        >
          <DateField
            label={t('editor.repeat.untilDate')}
            value={untilDate.value}
            onChange={untilDate.onChange}
          />
        </ListRow>
      )}
      {endMode.value === 'count' && (
        <InputRow
          control={control}
          name="count"
          errorText={t('editor.errors.count')}
          title={t('editor.repeat.count')}
          unit={t('editor.repeat.countUnit', { count: Number(count) })}
          inputMode="numeric"
        />
      )}
    </>
  );
}

/** The interval, days and end of the repeat form. */
export function RepeatFields({ control, frequency, startDate }) {
  const interval = useWatch({ control, name: 'interval' });
  return (
    <>
      <InputRow
        control={control}
        name="interval"
        errorText={t('editor.errors.interval')}
        title={t('editor.repeat.interval')}
        unit={t(`editor.repeat.unit.${frequency}`, { count: Number(interval) })}
        inputMode="numeric"
      />
      {frequency === 'WEEKLY' && <WeekdaysField control={control} />}
      {frequency === 'MONTHLY' && <MonthlyModeField control={control} startDate={startDate} />}
      <EndFields control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
