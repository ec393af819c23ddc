import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { SecondaryText } from '../../../components/SecondaryText.js';
import { getShiftAppearance } from '../../../constants/colors.js';
import { SPACING } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { formatUnitRange } from '../formatPay.js';
import { ProportionBar } from '../ProportionBar.js';
import { HoursBars } from './HoursBars.js';

/** Bars of one `barUnit` each, above the day and night split of `summary` or of the selected bar. */
export function HoursChart({ title, summary, bars, barUnit, ticks }) {
  const { today } = useClock();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const formatBarRange = ({ range }) => formatUnitRange(barUnit, range, today);
  const selectedBar = selectedIndex === null ? null : bars[selectedIndex];

  return (
    <>
      <HoursBars
        bars={bars.map((bar) => ({
          ...bar,
          label: `${formatBarRange(bar)}, ${formatDuration(bar.paidMinutes)}`,
        }))}
        ticks={ticks}
        selectedIndex={selectedIndex}
        onPressBar={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
      />
      <ShiftSplit
        title={selectedBar ? formatBarRange(selectedBar) : title}
        summary={selectedBar ?? summary}
      />
    </>
  );
}

function ShiftSplit({ title, summary: { paidMinutes, day, night } }) {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={styles.split}>
      <View style={styles.row}>
        <Text variant="labelLarge">{title}</Text>
        <Text variant="labelLarge">{formatDuration(paidMinutes)}</Text>
      </View>
      <ProportionBar
        parts={[
          { value: day.paidMinutes, color: colors.dayAccent },
          { value: night.paidMinutes, color: colors.nightAccent },
        ]}
      />
      <View style={styles.row}>
        <LegendItem totals={day} isNight={false} />
        <LegendItem totals={night} isNight />
      </View>
    </View>
  );
}

function LegendItem({ totals, isNight }) {
  const { icon, accentColor } = getShiftAppearance(useTheme(), { isNight });
  const countText = t(`pay.work.shiftCounts.${isNight ? 'night' : 'day'}`, { count: totals.shiftCount });
  const durationText = formatDuration(totals.paidMinutes);

  return (
    <View accessible role="group" aria-label={`${countText}, ${durationText}`} style={styles.legendItem}>
      <Icon source={icon} size={18} color={accentColor} />
      <View>
        <Text variant="bodyMedium">{countText}</Text>
        <SecondaryText>{durationText}</SecondaryText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.xs },
  legendItem: { flexDirection: 'row', gap: SPACING.xs },
});
