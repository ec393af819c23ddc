import { Icon, useTheme } from 'react-native-paper';

import { ListRow } from './ListRow.js';

const ICONS_BY_ROLE = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
};

/** A `ListRow` that is a radio button or, with `role="checkbox"`, a checkbox. */
export function OptionRow({ isSelected, role = 'radio', ...rowProps }) {
  const { colors } = useTheme();
  const icon = ICONS_BY_ROLE[role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      accessory={<Icon source={icon} size={22} color={isSelected ? colors.primary : colors.switchTrack} />}
      {...rowProps}
    />
  );
}
