import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/tokens.js';

const STYLES_BY_SEVERITY = {
  info: { defaultIcon: 'information', fillRole: 'primaryContainer', textRole: 'onPrimaryContainer' },
  warning: { defaultIcon: 'alert-circle', fillRole: 'warning', textRole: 'onWarning' },
  error: { defaultIcon: 'alert-circle', fillRole: 'errorContainer', textRole: 'onErrorContainer' },
};

/** An inline banner. `children`, such as buttons, stand under its text. */
export function Notice({ severity = 'warning', icon, title, message, style, children }) {
  const { colors } = useTheme();
  const { defaultIcon, fillRole, textRole } = STYLES_BY_SEVERITY[severity];
  const color = colors[textRole];

  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[fillRole] }, style]}>
      <View style={styles.row}>
        <Icon source={icon ?? defaultIcon} size={22} color={color} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="labelLarge" style={{ color }}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="bodyMedium" style={{ color }}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
