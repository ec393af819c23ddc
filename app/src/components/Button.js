import { StyleSheet } from 'react-native';
import { Button as PaperButton, useTheme } from 'react-native-paper';

import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens.js';

/** Paper's Button with a full-size touch target. `mode` is `contained`, `contained-tonal`, `outlined` or `text`. */
export function Button({
  mode = 'contained',
  isDestructive = false,
  accessibilityLabel,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const colorsByMode = {
    contained: isDestructive ? { buttonColor: colors.error, textColor: colors.onError } : {},
    outlined: { buttonColor: colors.surface, textColor: isDestructive ? colors.error : colors.onSurface },
    text: { textColor: isDestructive ? colors.error : colors.link },
  };
  const hasLeadingIcon = props.icon || props.loading;

  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={accessibilityLabel ?? children}
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={mode !== 'text' && (hasLeadingIcon ? styles.labelAfterIcon : styles.label)}
      {...colorsByMode[mode]}
      {...props}
    >
      {children}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.sheet },
  content: { minHeight: MIN_TOUCH_SIZE },
  label: { marginHorizontal: SPACING.lg },
  labelAfterIcon: { marginRight: SPACING.lg },
});
