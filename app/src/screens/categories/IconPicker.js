import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconTile } from '../../components/IconTile.js';
import { getAccentColor } from '../../constants/colors.js';
import { PRESSED_OPACITY, SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';

/** `value` is an icon name. `color` is the type's `#RRGGBB` colour. */
export function IconPicker({ value, color, onChange }) {
  const theme = useTheme();
  const selectedColors = { color: theme.colors.surface, backgroundColor: getAccentColor(theme, color) };
  const unselectedColors = { color: theme.colors.onSurfaceVariant, backgroundColor: theme.colors.surface };

  return (
    <View role="radiogroup" aria-label={t('categories.types.icon')} style={styles.grid}>
      {Object.entries(t('categories.icons')).map(([icon, label]) => (
        <Pressable
          key={icon}
          role="radio"
          aria-label={label}
          aria-checked={icon === value}
          onPress={() => onChange(icon)}
          style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
        >
          <IconTile icon={icon} {...(icon === value ? selectedColors : unselectedColors)} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.sm },
  cell: { width: '16.6%', alignItems: 'center', paddingVertical: SPACING.xs },
  pressed: { opacity: PRESSED_OPACITY },
});
