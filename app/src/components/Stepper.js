import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { CONTROL_MAX_FONT_SCALE } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { IconButton } from './IconButton.js';

/** Minus and plus buttons for an integer, with an optional `text` between them. */
export function Stepper({ label, text, value, min, max, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus-circle-outline"
        color={colors.primary}
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - 1))}
      />
      {text ? (
        <Text
          variant="titleSmall"
          aria-live="polite"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.text}
        >
          {text}
        </Text>
      ) : null}
      <IconButton
        icon="plus-circle-outline"
        color={colors.primary}
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  text: { minWidth: 28, textAlign: 'center' },
});
