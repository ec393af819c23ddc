import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../constants/tokens.js';

/** Paper's IconButton with a full-size touch target and a required accessibility `label`. */
export function IconButton({ label, color, style, ...props }) {
  const { colors } = useTheme();
  return (
    <PaperIconButton
      accessibilityLabel={label}
      iconColor={color ?? colors.onSurface}
      style={[styles.button, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, margin: 0 },
});
