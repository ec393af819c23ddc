import { Text, useTheme } from 'react-native-paper';

export function FieldError({ message, style }) {
  const { colors } = useTheme();
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="bodySmall" style={[{ color: colors.error }, style]}>
      {message}
    </Text>
  );
}
