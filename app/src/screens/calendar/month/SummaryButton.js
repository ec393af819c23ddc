import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { SecondaryText } from '../../../components/SecondaryText.js';
import { GRID_MAX_FONT_SCALE, SPACING } from '../../../constants/tokens.js';
import { useIsNarrowScreen } from '../../../hooks/useTextWidth.js';

/** The content of the card under the month. A long `name` is truncated, so that `countdown` stays visible. */
export function SummaryButton({ tile, name, countdown, details, onPress }) {
  const isNarrow = useIsNarrowScreen();

  return (
    <TouchableRipple
      role="button"
      aria-label={[countdown ? `${name} ${countdown}` : name, ...details].join(', ')}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.content}>
        {!isNarrow && tile}
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text
              variant="titleSmall"
              numberOfLines={1}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </Text>
            <Text variant="titleSmall" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE} style={styles.countdown}>
              {countdown}
            </Text>
          </View>
          <View style={styles.details}>
            {details.map((detail) => (
              <SecondaryText key={detail} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
                {detail}
              </SecondaryText>
            ))}
          </View>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  title: { flexDirection: 'row', gap: SPACING.xs },
  name: { flexShrink: 1 },
  countdown: { flexShrink: 0 },
  details: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
});
