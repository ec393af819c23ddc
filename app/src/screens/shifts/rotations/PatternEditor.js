import {
  addDaysToDate,
  getRotationPattern,
  MAX_ROTATION_LENGTH_DAYS,
  MIN_ROTATION_LENGTH_DAYS,
} from '@daymoon/domain';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AddRow } from '../../../components/AddRow.js';
import { Card } from '../../../components/Card.js';
import { FieldError } from '../../../components/FieldError.js';
import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { OptionRow } from '../../../components/OptionRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { Stepper } from '../../../components/Stepper.js';
import { SPACING } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { formatShortDate, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { TemplateRow } from '../templates/TemplateRow.js';
import { useTemplateCreation } from '../templates/useTemplateCreation.js';
import { PatternGrid } from './PatternGrid.js';

/** Edits the length and the days of `rotation`. `onChange` receives the new `shiftTemplateIds`. */
export function PatternEditor({ rotation, templates, error, onChange }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const openTemplateEditor = useTemplateCreation();
  const [dayIndex, setDayIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { shiftTemplateIds, firstDate, calendarId } = rotation;
  const pattern = getRotationPattern(shiftTemplateIds, templates);

  function changeLength(length) {
    onChange(Array.from({ length }, (_, index) => shiftTemplateIds[index] ?? null));
  }

  function openDay(index) {
    setDayIndex(index);
    setIsSheetOpen(true);
  }

  function assignTemplateId(templateId) {
    selectionAsync();
    setIsSheetOpen(false);
    onChange(shiftTemplateIds.map((currentId, index) => (index === dayIndex ? templateId : currentId)));
  }

  function assignNewTemplate() {
    setIsSheetOpen(false);
    openTemplateEditor(({ id }) => assignTemplateId(id));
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
      <FieldError message={error} style={styles.error} />
      <Sheet
        isVisible={isSheetOpen}
        title={joinDetails([
          t('shifts.rotation.dayTitle', { number: dayIndex + 1 }),
          formatShortDate(addDaysToDate(firstDate, dayIndex), today),
        ])}
        isPadded={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <OptionRow
          left={<IconTile icon="home-outline" color={colors.onSurfaceVariant} />}
          title={t('shifts.rotation.dayOff')}
          isSelected={!pattern[dayIndex]}
          onPress={() => assignTemplateId(null)}
        />
        {templates.map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            calendarId={calendarId}
            isSelected={template === pattern[dayIndex]}
            onPress={() => assignTemplateId(template.id)}
          />
        ))}
        <AddRow title={t('shifts.template.new')} onPress={assignNewTemplate} />
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md } });
