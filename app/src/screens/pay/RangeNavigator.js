import { addDaysToDate, MAX_DATE, MIN_DATE } from '@daymoon/domain';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconButton } from '../../components/IconButton.js';
import { useClock } from '../../contexts/ClockContext.js';
import { t } from '../../i18n/index.js';
import { formatUnitRange } from './formatPay.js';

/** Names a week, month or year. `onChangeDate` receives a date in the previous or the next one. */
export function RangeNavigator({ unit, range, onChangeDate }) {
  const { today } = useClock();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t(`pay.previous.${unit}`)}
        disabled={range.startDate <= MIN_DATE}
        onPress={() => onChangeDate(addDaysToDate(range.startDate, -1))}
      />
      <Text role="heading" aria-live="polite" variant="titleMedium" style={styles.title}>
        {formatUnitRange(unit, range, today)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`pay.next.${unit}`)}
        disabled={range.endDate > MAX_DATE}
        onPress={() => onChangeDate(range.endDate)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
});
