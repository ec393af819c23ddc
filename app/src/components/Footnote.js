import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { SPACING } from '../constants/tokens.js';
import { SecondaryText } from './SecondaryText.js';

export function Footnote({ icon, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.footnote}>
      <Icon source={icon} size={16} color={colors.onSurfaceVariant} />
      <SecondaryText style={styles.text}>{children}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', justifyContent: 'center', gap: 6, padding: SPACING.xs },
  text: { flexShrink: 1 },
});
