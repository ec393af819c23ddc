import { getAssignmentRange, getTemplateFields, planBulkShifts, previewBulkShifts } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useTheme } from 'react-native-paper';

import { Chip, ChipGroup } from '../../../components/Chip.js';
import { Section } from '../../../components/Section.js';
import { getShiftName, getTemplateAppearance } from '../../../components/workAppearance.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecords, useStore } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { t } from '../../../i18n/index.js';

const getTemplateName = (template) => getShiftName(getTemplateFields(template));

function TemplateChip({ template, onPress }) {
  const { icon, accentColor } = getTemplateAppearance(useTheme(), template);
  const times = useTimeFormat().formatTimeRange(template.startTime, template.endTime);

  return (
    <Chip
      role="button"
      aria-label={t('calendar.day.addTemplateShift', { name: getTemplateName(template), times })}
      label={template.label}
      icon={icon}
      color={accentColor}
      onPress={onPress}
    />
  );
}

/** Adds a shift from a template to `date` in one tap, or opens the time off editor. */
export function QuickShifts({ date }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const store = useStore();
  const commit = useCommit();
  const { timeZone } = useClock();
  const templates = useRecords('shiftTemplates');
  const { runTask } = useExclusiveTask();

  function addShift(template) {
    const assignments = [{ date, template }];
    const events = store.findEvents(getAssignmentRange(assignments));
    const hasConflict = previewBulkShifts({ assignments, events, timeZone }).conflicts.length > 0;
    const messageKey = hasConflict ? 'calendar.day.overlappingShiftAdded' : 'calendar.day.shiftAdded';

    selectionAsync();
    return commit((context) => planBulkShifts({ assignments, timeZone }, context), {
      message: t(messageKey, { name: getTemplateName(template) }),
      canUndo: true,
    });
  }

  return (
    <Section title={t('calendar.day.addShift')}>
      <ChipGroup>
        {templates.map((template) => (
          <TemplateChip
            key={template.id}
            template={template}
            onPress={() => runTask(() => addShift(template))}
          />
        ))}
        <Chip
          role="button"
          aria-label={t('calendar.day.addTimeOff')}
          label={t('calendar.day.timeOff')}
          icon="beach"
          color={colors.onFreeTime}
          onPress={() => navigation.navigate('TimeOffEditor', { date })}
        />
      </ChipGroup>
    </Section>
  );
}
