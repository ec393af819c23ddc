import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { CONTROL_MAX_FONT_SCALE, SPACING } from '../constants/tokens.js';
import { useIsNarrowScreen } from '../hooks/useTextWidth.js';
import { SecondaryText } from './SecondaryText.js';

/** A row of large figures. `figures` is `[{ label, value, unit?, detail? }]`; `detail` follows the label. */
export function StatFigures({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <Figure key={figure.label} {...figure} />
      ))}
    </View>
  );
}

function Figure({ label, value, unit, detail }) {
  const valueVariant = useIsNarrowScreen() ? 'headlineSmall' : 'headlineMedium';
  const valueText = unit ? `${value} ${unit}` : String(value);

  return (
    <View
      accessible
      role="group"
      aria-label={[label, valueText, detail].filter(Boolean).join(', ')}
      style={styles.figure}
    >
      <View style={styles.valueRow}>
        <Text variant={valueVariant} maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {value}
        </Text>
        {unit ? (
          <SecondaryText variant="bodyMedium" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {unit}
          </SecondaryText>
        ) : null}
      </View>
      <SecondaryText>{label}</SecondaryText>
      {detail ? <SecondaryText variant="labelMedium">{detail}</SecondaryText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  figure: { flex: 1 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
});
