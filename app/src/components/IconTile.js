import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { getTintColor } from '../constants/colors.js';
import { RADIUS } from '../constants/tokens.js';

/** `color` is already resolved for the theme. The fill defaults to a tint of it. */
export function IconTile({ icon, color, backgroundColor }) {
  const theme = useTheme();
  const iconColor = color ?? theme.colors.primary;
  return (
    <View style={[styles.tile, { backgroundColor: backgroundColor ?? getTintColor(theme, iconColor) }]}>
      <Icon source={icon} size={22} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS.field, alignItems: 'center', justifyContent: 'center' },
});
