import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { getShiftAppearance } from '../../constants/colors.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';

const PATTERN = ['day', 'day', 'night', 'night', 'off', 'off', 'day', 'night'];
const TILE_SIZE = 34;

/** A spreadsheet that turns into shifts. */
export function RosterIllustration() {
  const theme = useTheme();
  const { colors } = theme;

  function renderTile(kind, index) {
    if (kind === 'off')
      return <View key={index} style={[styles.tile, { backgroundColor: colors.segmentTrack }]} />;
    const { icon, backgroundColor, textColor } = getShiftAppearance(theme, { isNight: kind === 'night' });
    return (
      <View key={index} style={[styles.tile, { backgroundColor }]}>
        <Icon source={icon} size={18} color={textColor} />
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.file, { backgroundColor: colors.primaryContainer }]}>
        <Icon source="file-table-outline" size={38} color={colors.onPrimaryContainer} />
      </View>
      <Icon source="arrow-right" size={22} color={colors.onSurfaceVariant} />
      <View style={styles.tiles}>{PATTERN.map(renderTile)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.lg },
  file: { width: 64, height: 72, borderRadius: RADIUS.card, alignItems: 'center', justifyContent: 'center' },
  tiles: {
    width: 4 * TILE_SIZE + 3 * SPACING.xs + 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.badge,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
