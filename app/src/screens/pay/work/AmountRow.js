import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { SecondaryText } from '../../../components/SecondaryText.js';
import { SPACING } from '../../../constants/tokens.js';
import { formatMoney } from '../formatPay.js';

/** One line of a pay breakdown or, with `isTotal`, its total. */
export function AmountRow({ label, detail, amountMinorUnits, currency, isTotal = false }) {
  const amountText = formatMoney(amountMinorUnits, currency);
  return (
    <View
      accessible
      role="group"
      aria-label={[label, detail, amountText].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant={isTotal ? 'titleSmall' : 'bodyMedium'} numberOfLines={2}>
          {label}
        </Text>
        {detail ? <SecondaryText>{detail}</SecondaryText> : null}
      </View>
      <Text variant={isTotal ? 'headlineSmall' : 'bodyMedium'} style={styles.amount}>
        {amountText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The amount wraps under the texts when less than `flexBasis` is left for them.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  amount: { fontVariant: ['tabular-nums'] },
});
