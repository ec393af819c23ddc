import {
  createRepeatOptionsSchema,
  formatRepeatOptions,
  getRepeatOptions,
  REPEAT_FREQUENCIES,
} from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { t } from '../../i18n/index.js';
import { describeRecurrence } from './describeRecurrence.js';
import { RepeatFields } from './RepeatFields.js';

function RepeatSummary({ control, recurrence, span }) {
  const { weekStart } = useClock();
  const { data: options } = createRepeatOptionsSchema(span).safeParse(useWatch({ control }));
  if (!options) return null;
  const isCustom = options.frequency === 'CUSTOM';
  const selectedRecurrence = isCustom ? recurrence : formatRepeatOptions(options, span.startDate);

  return (
    <Notice
      severity="info"
      icon={selectedRecurrence ? 'repeat' : 'repeat-off'}
      title={describeRecurrence(selectedRecurrence, span, weekStart)}
      message={isCustom && t('editor.repeat.customHint')}
      style={styles.summary}
    />
  );
}

/** Shows the RRULE value `recurrence`, and edits it in a sheet. */
export function RepeatRow({ recurrence, span, error, onChange }) {
  const { weekStart } = useClock();
  const [isOpen, setIsOpen] = useState(false);
  const currentOptions = getRepeatOptions(recurrence, span, weekStart);
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: currentOptions,
    resolver: zodResolver(createRepeatOptionsSchema(span)),
    mode: 'onChange',
  });
  const { isDirty } = formState;
  const { field: frequency } = useController({ control, name: 'frequency' });
  const frequencies = [...new Set(['NONE', ...REPEAT_FREQUENCIES, currentOptions.frequency])];
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    reset(currentOptions);
    setIsOpen(true);
  }

  function applyOptions(options) {
    if (isDirty && options.frequency !== 'CUSTOM') onChange(formatRepeatOptions(options, span.startDate));
    closeSheet();
  }

  return (
    <>
      <ListRow
        icon="repeat"
        title={t('editor.repeat.label')}
        subtitle={recurrence && describeRecurrence(recurrence, span, weekStart)}
        value={!recurrence && t('editor.repeat.frequency.NONE')}
        error={error}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={t('editor.repeat.label')}
        isPadded={false}
        onClose={handleSubmit(applyOptions, closeSheet)}
        footer={<Button onPress={handleSubmit(applyOptions)}>{t('common.done')}</Button>}
      >
        <View style={styles.frequencies}>
          <ChipGroup>
            {frequencies.map((value) => (
              <View key={value} style={styles.frequency}>
                <Chip
                  label={t(`editor.repeat.frequency.${value}`)}
                  isSelected={value === frequency.value}
                  onPress={() => frequency.onChange(value)}
                />
              </View>
            ))}
          </ChipGroup>
        </View>
        {REPEAT_FREQUENCIES.includes(frequency.value) && (
          <RepeatFields control={control} frequency={frequency.value} startDate={span.startDate} />
        )}
        <RepeatSummary control={control} recurrence={recurrence} span={span} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frequencies: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  frequency: { flexGrow: 1, flexBasis: '30%' },
  summary: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
