import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/tokens.js';
import { ListRow } from './ListRow.js';
import { SecondaryText } from './SecondaryText.js';

/** A `ListRow` with a short input, bound to a react-hook-form field. An input with a `unit` holds a number. */
export function InputRow({ control, name, icon, title, subtitle, unit, errorText, style, ...inputProps }) {
  const { colors, fonts } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const validBorderColor = isFocused ? colors.primary : colors.surfaceVariant;

  return (
    <ListRow icon={icon} title={title} subtitle={subtitle} error={error && errorText}>
      <TextInput
        ref={ref}
        aria-label={unit ? `${title}, ${unit}` : title}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        selectTextOnFocus
        returnKeyType="done"
        placeholderTextColor={colors.onSurfaceVariant}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={[
          styles.input,
          unit ? styles.numberInput : styles.textInput,
          {
            fontFamily: fonts.titleSmall.fontFamily,
            fontSize: fonts.titleSmall.fontSize,
            color: colors.onSurface,
            backgroundColor: colors.surfaceVariant,
            borderColor: error ? colors.error : validBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {unit && (
        <SecondaryText
          aria-hidden
          variant="bodyMedium"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={styles.unit}
        >
          {unit}
        </SecondaryText>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 0,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  numberInput: { width: 68 },
  textInput: { width: 102 },
  unit: { minWidth: 36, paddingLeft: SPACING.xs },
});
