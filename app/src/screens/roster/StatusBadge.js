import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { RADIUS } from '../../constants/tokens.js';

export const CHANGE_STATUSES = ['added', 'changed', 'removed'];

const STYLES_BY_STATUS = {
  added: { icon: 'plus-circle', colorRole: 'secondary' },
  changed: { icon: 'pencil-circle', colorRole: 'primary' },
  removed: { icon: 'minus-circle', colorRole: 'error' },
  unchanged: { icon: 'check-circle-outline', colorRole: 'onSurfaceVariant' },
};

export function StatusBadge({ status, style }) {
  const { colors } = useTheme();
  const { icon, colorRole } = STYLES_BY_STATUS[status];
  return (
    <View style={[styles.badge, { backgroundColor: colors.surface }, style]}>
      <Icon source={icon} size={18} color={colors[colorRole]} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { borderRadius: RADIUS.pill, pointerEvents: 'none' } });
