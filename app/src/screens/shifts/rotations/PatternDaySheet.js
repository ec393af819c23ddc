import { addDaysToDate } from '@daymoon/domain';
import { Divider, useTheme } from 'react-native-paper';

import { AddRow } from '../../../components/AddRow.js';
import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { OptionRow } from '../../../components/OptionRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { Stepper } from '../../../components/Stepper.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecordCreation } from '../../../hooks/useRecordCreation.js';
import { formatShortDate, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { TemplateRow } from '../templates/TemplateRow.js';

/**
 * Picks the template of `selection.dayCount` pattern days from `selection.index`. `onSelect` receives
 * its id, or `null` for days off.
 */
export function PatternDaySheet({
  isVisible,
  rotation,
  templates,
  selection,
  onChangeSelection,
  onSelect,
  onClose,
}) {
  const { colors } = useTheme();
  const { today } = useClock();
  const openTemplateEditor = useRecordCreation('shiftTemplates');
  const { shiftTemplateIds, firstDate, calendarId } = rotation;
  const { index, dayCount } = selection;
  const title = joinDetails([
    t('shifts.rotation.daysTitle', { count: dayCount, number: index + 1, lastNumber: index + dayCount }),
    formatShortDate(addDaysToDate(firstDate, index), today),
  ]);

  function selectNewTemplate() {
    onClose();
    openTemplateEditor(({ id }) => onSelect(id));
  }

  return (
    <Sheet isVisible={isVisible} title={title} isPadded={false} onClose={onClose}>
      <ListRow title={t('shifts.rotation.dayCount')}>
        <Stepper
          label={t('shifts.rotation.dayCount')}
          text={String(dayCount)}
          value={dayCount}
          min={1}
          max={shiftTemplateIds.length - index}
          onChange={(count) => onChangeSelection({ index, dayCount: count })}
        />
      </ListRow>
      <Divider horizontalInset />
      <OptionRow
        left={<IconTile icon="home-outline" color={colors.onSurfaceVariant} />}
        title={t('shifts.rotation.dayOff')}
        isSelected={!shiftTemplateIds[index]}
        onPress={() => onSelect(null)}
      />
      {templates.map((template) => (
        <TemplateRow
          key={template.id}
          template={template}
          calendarId={calendarId}
          isSelected={template.id === shiftTemplateIds[index]}
          onPress={() => onSelect(template.id)}
        />
      ))}
      <AddRow title={t('shifts.template.new')} onPress={selectNewTemplate} />
    </Sheet>
  );
}
