import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';
import { Button } from './Button.js';
import { SecondaryText } from './SecondaryText.js';

/** An empty, error or signed-out state. `action` is `{ label, icon?, onPress }`. `illustration` replaces `icon`. */
export function EmptyState({ icon, illustration, title, message, action, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, style]}>
      {illustration ?? (
        <View style={[styles.iconFrame, { backgroundColor: colors.primaryContainer }]}>
          <Icon source={icon} size={34} color={colors.onPrimaryContainer} />
        </View>
      )}
      <Text variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <SecondaryText variant="bodyMedium" style={styles.text}>
          {message}
        </SecondaryText>
      ) : null}
      {action && (
        <Button mode="contained-tonal" icon={action.icon} onPress={action.onPress} style={styles.button}>
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  iconFrame: {
    width: 72,
    height: 72,
    borderRadius: RADIUS.sheet,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  button: { marginTop: SPACING.md },
});
