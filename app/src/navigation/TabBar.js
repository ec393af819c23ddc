import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Badge, Icon, Text, useTheme } from 'react-native-paper';

import { FONT_FAMILIES, GRID_MAX_FONT_SCALE, PRESSED_OPACITY, RADIUS, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';

const ICONS_BY_ROUTE = {
  Calendar: 'calendar-month',
  Shifts: 'clock',
  Stats: 'chart-box',
  Sharing: 'account-multiple',
  Settings: 'cog',
};

function TabButton({ icon, label, badgeCount, isActive, onPress }) {
  const { colors } = useTheme();
  const color = isActive ? colors.primary : colors.onSurfaceVariant;

  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('common.tabWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View
        style={[styles.indicator, { backgroundColor: isActive ? colors.primaryContainer : colors.surface }]}
      >
        <Icon source={isActive ? icon : `${icon}-outline`} size={22} color={color} />
        {badgeCount > 0 && (
          <Badge size={16} style={styles.badge}>
            {badgeCount}
          </Badge>
        )}
      </View>
      <Text
        variant="labelMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={[{ color }, isActive && styles.activeLabel]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => setTabBarHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          icon={ICONS_BY_ROUTE[route.name]}
          label={descriptors[route.key].options.title}
          badgeCount={descriptors[route.key].options.tabBarBadge}
          isActive={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  pressed: { opacity: PRESSED_OPACITY },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', top: -2, right: 6, fontSize: 10, fontFamily: FONT_FAMILIES.bold },
  activeLabel: { fontFamily: FONT_FAMILIES.semiBold },
});
