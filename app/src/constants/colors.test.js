import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { MD3LightTheme } from 'react-native-paper';

import { findSwatch, getAccentColor, getBadgeColors, getTintColor } from './colors.js';
import { darkTheme, lightTheme } from './themes.js';
import { SWATCHES } from './tokens.js';

extend([a11yPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const FILL_ROLES = ['backgroundTop', 'background', 'surface', 'surfaceVariant'];
const BACKGROUND_ROLES_BY_TEXT_ROLE = {
  onSurface: [...FILL_ROLES, 'primaryContainer', 'segmentThumb'],
  onSurfaceVariant: [...FILL_ROLES, 'primaryContainer', 'segmentTrack'],
  link: [...FILL_ROLES, 'primaryContainer'],
  error: FILL_ROLES,
  primary: ['surface'],
  secondary: FILL_ROLES,
  tertiary: FILL_ROLES,
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer'],
  onSecondary: ['secondary'],
  onTertiary: ['tertiary'],
  onError: ['error'],
  onErrorContainer: ['errorContainer'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
  onDayShift: ['dayShift'],
  onNightShift: ['nightShift'],
  onFreeTime: ['freeTime'],
  onWarning: ['warning'],
};

const ROLE_PAIRS = Object.entries(BACKGROUND_ROLES_BY_TEXT_ROLE).flatMap(([textRole, backgroundRoles]) =>
  backgroundRoles.map((backgroundRole) => [textRole, backgroundRole]),
);

const getContrast = (foreground, background) => colord(foreground).contrast(background);

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, theme) => {
  const { colors } = theme;

  test('sets every Material role', () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)));
  });

  test.each(ROLE_PAIRS)('%s is legible on %s', (textRole, backgroundRole) => {
    expect(getContrast(colors[textRole], colors[backgroundRole])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  describe.each(SWATCHES)('the $name swatch', ({ light: color }) => {
    const accentColor = getAccentColor(theme, color);

    test('has legible text on its badge', () => {
      const { textColor, backgroundColor } = getBadgeColors(theme, color);

      expect(getContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    test('has legible text on its tint', () => {
      expect(getContrast(colors.onSurface, getTintColor(theme, accentColor))).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test('has a visible icon on its tint', () => {
      expect(getContrast(accentColor, getTintColor(theme, accentColor))).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    });
  });
});

test('a colour outside the swatches takes the nearest one', () => {
  expect(findSwatch('#FF0000').name).toBe('red');
});
