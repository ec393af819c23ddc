import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from './SecondaryText.js';
import { CONTROL_MAX_FONT_SCALE, SPACING } from '../constants/tokens.js';

/** A screen footer with a summary beside its button, which is given as `children`. */
export function SummaryFooter({ title, subtitle, children }) {
  return (
    <View style={styles.footer}>
      <View aria-live="polite" style={styles.texts}>
        <Text variant="titleMedium" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {title}
        </Text>
        <SecondaryText numberOfLines={2} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {subtitle}
        </SecondaryText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
