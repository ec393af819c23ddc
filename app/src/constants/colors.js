// Resolves the colours stored in records against a theme.
import { SWATCHES } from './tokens.js';

const TINT_OPACITY = { light: 0.14, dark: 0.22 };

const swatchesByColor = new Map(SWATCHES.map((swatch) => [swatch.light, swatch]));

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function getColorDistance(firstColor, secondColor) {
  const secondChannels = parseChannels(secondColor);
  return Math.hypot(...parseChannels(firstColor).map((channel, index) => channel - secondChannels[index]));
}

/** Returns the opaque `#RRGGBB` result of drawing `foreground` over `background` with `opacity`. */
export function blendColors(foreground, background, opacity) {
  const backgroundChannels = parseChannels(background);
  const channels = parseChannels(foreground).map((channel, index) =>
    Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** The API accepts any colour; the nearest swatch keeps its contrast valid in both themes. */
export function findSwatch(color) {
  if (!swatchesByColor.has(color)) {
    const distances = SWATCHES.map(({ light }) => getColorDistance(light, color));
    swatchesByColor.set(color, SWATCHES[distances.indexOf(Math.min(...distances))]);
  }
  return swatchesByColor.get(color);
}

/** Returns the colour for icons, dots and chart marks. */
export function getAccentColor(theme, color) {
  return findSwatch(color)[theme.dark ? 'dark' : 'light'];
}

/** Returns a faint fill for `accentColor`, on which `onSurface` text is legible. */
export function getTintColor(theme, accentColor) {
  return blendColors(accentColor, theme.colors.surface, TINT_OPACITY[theme.dark ? 'dark' : 'light']);
}

/** Returns `{ backgroundColor, textColor }` for a filled badge or block. */
export function getBadgeColors(theme, color) {
  const { dark, container, onContainer } = findSwatch(color);
  return { backgroundColor: theme.dark ? dark : container, textColor: onContainer };
}

/**
 * Returns `{ icon, accentColor, backgroundColor, textColor }` for a shift. `color` is its template's
 * colour; without one the shift takes the day or night colours.
 */
export function getShiftAppearance(theme, { isNight, color }) {
  const { colors } = theme;
  const icon = isNight ? 'moon-waning-crescent' : 'white-balance-sunny';
  if (color) return { icon, accentColor: getAccentColor(theme, color), ...getBadgeColors(theme, color) };
  return isNight
    ? {
        icon,
        accentColor: colors.nightAccent,
        backgroundColor: colors.nightShift,
        textColor: colors.onNightShift,
      }
    : { icon, accentColor: colors.dayAccent, backgroundColor: colors.dayShift, textColor: colors.onDayShift };
}
