import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useNotificationRouting, useNotificationSchedule } from '../hooks/useNotifications.js';
import { usePendingInviteCount } from '../hooks/useShares.js';
import { t } from '../i18n/index.js';
import { CalendarScreen } from '../screens/calendar/CalendarScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { SharingScreen } from '../screens/sharing/SharingScreen.js';
import { ShiftsScreen } from '../screens/shifts/ShiftsScreen.js';
import { StatsScreen } from '../screens/stats/StatsScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

// `freezeOnBlur` stops hidden tabs from rendering on every edit.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };

export function MainTabs() {
  const pendingInviteCount = usePendingInviteCount();
  useNotificationSchedule();
  useNotificationRouting();

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Calendar" component={CalendarScreen} options={{ title: t('common.tabs.calendar') }} />
      <Tab.Screen name="Shifts" component={ShiftsScreen} options={{ title: t('common.tabs.shifts') }} />
      <Tab.Screen name="Stats" component={StatsScreen} options={{ title: t('common.tabs.stats') }} />
      <Tab.Screen
        name="Sharing"
        component={SharingScreen}
        options={{ title: t('common.tabs.sharing'), tabBarBadge: pendingInviteCount }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={{ title: t('common.tabs.settings') }} />
    </Tab.Navigator>
  );
}
