import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { findSwatch, getAccentColor } from '../constants/colors.js';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS, SPACING, SWATCHES } from '../constants/tokens.js';
import { t } from '../i18n/index.js';

/** `value` is a `#RRGGBB` colour, or `null` for no selection. */
export function ColorPicker({ value, onChange }) {
  const theme = useTheme();
  const selectedSwatch = value && findSwatch(value);

  return (
    <View role="radiogroup" aria-label={t('common.color')} style={styles.grid}>
      {SWATCHES.map((swatch) => (
        <Pressable
          key={swatch.name}
          role="radio"
          aria-label={t(`common.colors.${swatch.name}`)}
          aria-checked={swatch === selectedSwatch}
          onPress={() => onChange(swatch.light)}
          style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
        >
          <View style={[styles.swatch, { backgroundColor: getAccentColor(theme, swatch.light) }]}>
            {swatch === selectedSwatch && <Icon source="check" size={22} color={theme.colors.surface} />}
          </View>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, padding: SPACING.sm },
  cell: { width: '16.6%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
