import { useTheme } from 'react-native-paper';

import { getAccentColor } from '../../constants/colors.js';
import { ChipPicker } from './ChipPicker.js';

export function TypeChips({ eventTypes, selectedTypeId, onSelect }) {
  const theme = useTheme();
  return (
    <ChipPicker
      records={eventTypes}
      selectedId={selectedTypeId}
      getChipProps={({ name, icon, color }) => ({ label: name, icon, color: getAccentColor(theme, color) })}
      onSelect={onSelect}
    />
  );
}
