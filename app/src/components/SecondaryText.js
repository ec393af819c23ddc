import { Text, useTheme } from 'react-native-paper';

export function SecondaryText({ variant = 'bodySmall', style, ...props }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} {...props} />;
}
