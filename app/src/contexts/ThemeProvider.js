import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '../constants/themes.js';
import { useServices } from './ServicesContext.js';

/** `themeSetting` is `system`, `light` or `dark`. */
export function ThemeProvider({ themeSetting, children }) {
  const { appearance } = useServices().adapters;
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  // Native pickers and the keyboard follow the window's scheme, not the Paper theme.
  useEffect(() => {
    appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
  }, [appearance, themeSetting]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
