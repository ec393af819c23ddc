import { useTheme } from 'react-native-paper';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { getAccentColor } from '../../constants/colors.js';

export function TypeChips({ eventTypes, selectedTypeId, onSelect }) {
  const theme = useTheme();
  return (
    <ChipGroup isScrollable>
      {eventTypes.map((eventType) => (
        <Chip
          key={eventType.id}
          label={eventType.name}
          icon={eventType.icon}
          color={getAccentColor(theme, eventType.color)}
          isSelected={eventType.id === selectedTypeId}
          onPress={() => onSelect(eventType)}
        />
      ))}
    </ChipGroup>
  );
}
