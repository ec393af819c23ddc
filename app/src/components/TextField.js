import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { FieldError } from './FieldError.js';
import { SecondaryText } from './SecondaryText.js';

/** Paper's outlined TextInput, with its `error` message or its `hint` under it. */
export function TextField({ label, icon, error, hint, style, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        left={icon && <TextInput.Icon icon={icon} aria-hidden focusable={false} />}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        {...inputProps}
      />
      <FieldError message={error} style={styles.message} />
      {hint && !error ? <SecondaryText style={styles.message}>{hint}</SecondaryText> : null}
    </View>
  );
}

/** A `TextField` bound to a react-hook-form field. `errorText` replaces the validation message. */
export function FormTextField({ control, name, errorText, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error && (errorText ?? fieldState.error.message);
  return (
    <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} {...props} />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.field },
  message: { marginTop: SPACING.xs, marginHorizontal: SPACING.lg },
});
