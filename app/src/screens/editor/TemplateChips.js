import { isNightTemplate } from '@daymoon/domain';
import { useTheme } from 'react-native-paper';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { getShiftAppearance } from '../../constants/colors.js';
import { useRecords } from '../../contexts/StoreContext.js';

export function TemplateChips({ selectedTemplateId, onSelect }) {
  const theme = useTheme();
  const templates = useRecords('shiftTemplates');
  if (templates.length === 0) return null;

  return (
    <ChipGroup isScrollable>
      {templates.map((template) => {
        const { icon, accentColor } = getShiftAppearance(theme, {
          isNight: isNightTemplate(template),
          color: template.color,
        });
        return (
          <Chip
            key={template.id}
            label={template.label}
            icon={icon}
            color={accentColor}
            isSelected={template.id === selectedTemplateId}
            onPress={() => onSelect(template)}
          />
        );
      })}
    </ChipGroup>
  );
}
