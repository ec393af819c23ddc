import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar, useTheme } from 'react-native-paper';

import { getBadgeColors } from '../constants/colors.js';
import { FONT_FAMILIES, SWATCHES } from '../constants/tokens.js';

/** Shows the initial of `name`, in a colour derived from that initial. */
export function Avatar({ name, size = 40 }) {
  const [initial] = name.toUpperCase();
  const swatch = SWATCHES[initial.codePointAt(0) % SWATCHES.length];
  const { backgroundColor, textColor } = getBadgeColors(useTheme(), swatch.light);
  return (
    <PaperAvatar.Text
      aria-hidden
      label={initial}
      size={size}
      color={textColor}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor }}
      labelStyle={[styles.label, { fontSize: size * 0.4 }]}
    />
  );
}

const styles = StyleSheet.create({ label: { fontFamily: FONT_FAMILIES.semiBold } });
