import {
  getAssignmentRange,
  getTemplateFields,
  isNightTemplate,
  planBulkShifts,
  previewBulkShifts,
} from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { Button } from '../../../components/Button.js';
import { Section } from '../../../components/Section.js';
import { getShiftAppearance } from '../../../constants/colors.js';
import { CONTROL_MAX_FONT_SCALE, PRESSED_OPACITY, RADIUS, SPACING } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecords, useStore } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { t } from '../../../i18n/index.js';
import { getShiftName } from '../workAppearance.js';

function TemplateButton({ template, ...pressableProps }) {
  const { formatTimeRange } = useTimeFormat();
  const times = formatTimeRange(template.startTime, template.endTime);
  const appearance = getShiftAppearance(useTheme(), {
    isNight: isNightTemplate(template),
    color: template.color,
  });
  const { icon, backgroundColor, textColor: color } = appearance;

  return (
    <Pressable
      role="button"
      aria-label={t('calendar.day.addTemplateShift', {
        name: getShiftName(getTemplateFields(template)),
        times,
      })}
      style={({ pressed }) => [styles.template, { backgroundColor }, pressed && styles.pressed]}
      {...pressableProps}
    >
      <View style={styles.icons}>
        <Icon source={icon} size={20} color={color} />
        <Icon source="plus" size={18} color={color} />
      </View>
      <Text
        variant="labelLarge"
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={{ color }}
      >
        {template.label}
      </Text>
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={[styles.times, { color }]}
      >
        {times.replaceAll(' ', '')}
      </Text>
    </Pressable>
  );
}

/** Adds a shift from a template to `date` in one tap, or opens the time off editor. */
export function QuickShifts({ date }) {
  const navigation = useNavigation();
  const store = useStore();
  const commit = useCommit();
  const { timeZone } = useClock();
  const templates = useRecords('shiftTemplates');
  const [isSaving, setIsSaving] = useState(false);

  async function addShift(template) {
    const assignments = [{ date, template }];
    const events = store.findEvents(getAssignmentRange(assignments));
    const hasConflict = previewBulkShifts({ assignments, events, timeZone }).conflicts.length > 0;
    const name = getShiftName(getTemplateFields(template));
    const message = t(hasConflict ? 'calendar.day.overlappingShiftAdded' : 'calendar.day.shiftAdded', {
      name,
    });

    selectionAsync();
    setIsSaving(true);
    await commit((context) => planBulkShifts({ assignments, timeZone }, context), { message, canUndo: true });
    setIsSaving(false);
  }

  return (
    <>
      {templates.length > 0 && (
        <Section title={t('calendar.day.addShift')}>
          <View style={styles.templates}>
            {templates.map((template) => (
              <TemplateButton
                key={template.id}
                template={template}
                disabled={isSaving}
                onPress={() => addShift(template)}
              />
            ))}
          </View>
        </Section>
      )}
      <Button mode="outlined" icon="beach" onPress={() => navigation.navigate('TimeOffEditor', { date })}>
        {t('calendar.day.addTimeOff')}
      </Button>
    </>
  );
}

const styles = StyleSheet.create({
  templates: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  template: { flexGrow: 1, flexBasis: '30%', padding: SPACING.sm, borderRadius: RADIUS.field },
  pressed: { opacity: PRESSED_OPACITY },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xs },
  times: { letterSpacing: -0.2 },
});
