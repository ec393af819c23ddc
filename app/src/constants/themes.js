// Paper's Babel plugin has no mapping for `MD3DarkTheme`, so importing it would bundle every component.
import { configureFonts, DefaultTheme } from 'react-native-paper';

import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from './tokens.js';

// Each weight is its own font file. Android would synthesize bold on top of it for any other `fontWeight`.
function createFont(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILIES[weight], fontWeight: '400', fontSize, lineHeight, letterSpacing };
}

const fonts = configureFonts({
  config: {
    default: { fontFamily: FONT_FAMILIES.regular, fontWeight: '400', letterSpacing: 0 },
    displayLarge: createFont('bold', 48, 56, -1),
    displayMedium: createFont('bold', 40, 48, -0.8),
    displaySmall: createFont('bold', 32, 40, -0.6),
    headlineLarge: createFont('bold', 28, 34, -0.5),
    headlineMedium: createFont('bold', 24, 30, -0.4),
    headlineSmall: createFont('semiBold', 20, 26, -0.2),
    titleLarge: createFont('semiBold', 19, 24, -0.2),
    titleMedium: createFont('semiBold', 16, 22),
    titleSmall: createFont('medium', 15, 20),
    bodyLarge: createFont('regular', 16, 22),
    bodyMedium: createFont('regular', 14, 20),
    bodySmall: createFont('regular', 13, 18),
    labelLarge: createFont('semiBold', 14, 20),
    labelMedium: createFont('medium', 12, 16),
    labelSmall: createFont('semiBold', 11, 14),
  },
});

function createTheme({ dark, colors, cardShadow }) {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark,
    fonts,
    cardShadow,
    colors: {
      ...colors,
      onBackground: colors.onSurface,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiaryContainer: colors.warning,
      onTertiaryContainer: colors.onWarning,
      shadow: '#000000',
      scrim: '#000000',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme({
  dark: false,
  colors: LIGHT_COLORS,
  cardShadow: '0 1px 4px rgba(26, 38, 56, 0.13)',
});
export const darkTheme = createTheme({
  dark: true,
  colors: DARK_COLORS,
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
});
