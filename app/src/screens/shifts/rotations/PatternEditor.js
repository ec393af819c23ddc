import { getRotationPattern, MAX_ROTATION_LENGTH_DAYS, MIN_ROTATION_LENGTH_DAYS } from '@daymoon/domain';
import { daysInWeek } from 'date-fns/constants';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FieldError } from '../../../components/FieldError.js';
import { ListRow } from '../../../components/ListRow.js';
import { SecondaryText } from '../../../components/SecondaryText.js';
import { Stepper } from '../../../components/Stepper.js';
import { SPACING } from '../../../constants/tokens.js';
import { t } from '../../../i18n/index.js';
import { PatternDaySheet } from './PatternDaySheet.js';
import { describePattern, PatternGrid } from './PatternGrid.js';

/** Edits the length and the days of `rotation`. `onChange` receives the new `shiftTemplateIds`. */
export function PatternEditor({ rotation, templates, error, onChange }) {
  const [selection, setSelection] = useState({ index: 0, dayCount: 1 });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { shiftTemplateIds } = rotation;
  const pattern = getRotationPattern(shiftTemplateIds, templates);
  const nextWeekCount = Math.floor(pattern.length / daysInWeek) + 1;

  function changeLength(length) {
    onChange(Array.from({ length }, (_, index) => shiftTemplateIds[index] ?? null));
  }

  function openDay(index) {
    setSelection({ index, dayCount: 1 });
    setIsSheetVisible(true);
  }

  function assignTemplateId(templateId) {
    const { index, dayCount } = selection;
    selectionAsync();
    setIsSheetVisible(false);
    onChange([...shiftTemplateIds].fill(templateId, index, index + dayCount));
  }

  return (
    <Card>
      <ListRow
        title={t('shifts.rotation.length', { count: pattern.length })}
        subtitle={t('shifts.rotation.patternHint')}
      >
        <Stepper
          label={t('shifts.rotation.lengthLabel')}
          value={pattern.length}
          min={MIN_ROTATION_LENGTH_DAYS}
          max={MAX_ROTATION_LENGTH_DAYS}
          onChange={changeLength}
        />
      </ListRow>
      <PatternGrid pattern={pattern} onPressDay={openDay} />
      <View style={styles.footer}>
        <SecondaryText numberOfLines={3} style={styles.summary}>
          {describePattern(pattern)}
        </SecondaryText>
        {pattern.length < MAX_ROTATION_LENGTH_DAYS && (
          <Button
            mode="text"
            onPress={() => changeLength(nextWeekCount * daysInWeek)}
            style={styles.weekButton}
          >
            {t('shifts.rotation.extend', { count: nextWeekCount })}
          </Button>
        )}
      </View>
      <FieldError message={error} style={styles.error} />
      <PatternDaySheet
        isVisible={isSheetVisible}
        rotation={rotation}
        templates={templates}
        selection={selection}
        onChangeSelection={setSelection}
        onSelect={assignTemplateId}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  summary: { flex: 1, marginVertical: SPACING.sm },
  weekButton: { marginRight: -SPACING.md },
  error: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
