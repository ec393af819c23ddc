import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '../contexts/ServicesContext.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { MainTabs } from './MainTabs.js';
import { STACK_ROUTES } from './stackRoutes.js';

const Stack = createStackNavigator();

function createNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

/** Opens Sign-in above the current screen when the token is lost, so that an open form keeps its input. */
function TabsScreen({ navigation }) {
  const { user, api } = useSession();
  const isTokenMissing = Boolean(user) && !api;

  useEffect(() => {
    if (isTokenMissing) navigation.navigate('SignIn');
  }, [isTokenMissing, navigation]);

  return <MainTabs />;
}

export function RootNavigator() {
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const { store, isFirstLaunch } = useSession();

  // The key closes every screen when the account changes, so that none keeps the previous account's data.
  return (
    <NavigationContainer key={store.namespace} theme={createNavigationTheme(theme)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          animation: isMotionReduced ? 'none' : undefined,
        }}
      >
        {isFirstLaunch ? (
          <Stack.Screen name="Welcome" component={SignInScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabsScreen} />
            {Object.entries(STACK_ROUTES).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
