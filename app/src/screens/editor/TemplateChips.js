import { isNightTemplate } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { getShiftAppearance } from '../../constants/colors.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { ChipPicker } from './ChipPicker.js';

export function TemplateChips({ selectedTemplateId, onSelect }) {
  const theme = useTheme();
  const templates = useRecords('shiftTemplates');
  if (templates.length === 0) return null;

  function getChipProps(template) {
    const { icon, accentColor } = getShiftAppearance(theme, {
      isNight: isNightTemplate(template),
      color: template.color,
    });
    return { label: template.label, icon, color: accentColor };
  }

  return (
    <ChipPicker
      records={templates}
      selectedId={selectedTemplateId}
      getChipProps={getChipProps}
      onSelect={onSelect}
    />
  );
}
