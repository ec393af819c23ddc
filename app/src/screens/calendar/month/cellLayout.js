import { GRID_MAX_FONT_SCALE } from '../../../constants/tokens.js';

export const GRID_PADDING = 4;
export const TITLED_BAR_HEIGHT = 15;
export const LINE_BAR_HEIGHT = 3;

const MIN_REGULAR_ROW_HEIGHT = 72;
const MIN_TITLED_ROW_HEIGHT = 88;
const MAX_BADGE_AREA_HEIGHT = 40;
// The height that two lines need: an icon above its text, or one badge above another.
const MIN_TWO_LINE_BADGE_HEIGHT = 30;

const REGULAR_SIZES = { numberSize: 25, numberFontSize: 14.5, numberMargin: 1, dotSize: 7, dotRowHeight: 11 };
const COMPACT_SIZES = {
  numberSize: 19,
  numberFontSize: 11.5,
  numberMargin: 0.5,
  dotSize: 5,
  dotRowHeight: 8,
};

/**
 * Divides a week row's height between the day number, the badges, the dots and the bars of
 * multi-day events. The bars' space is reserved in every row, so that badges are equal across a month.
 */
export function getCellLayout({ rowHeight, fontScale, isNarrow }) {
  const sizes = rowHeight >= MIN_REGULAR_ROW_HEIGHT ? REGULAR_SIZES : COMPACT_SIZES;
  const hasTitledBars = rowHeight >= MIN_TITLED_ROW_HEIGHT;
  const barAreaHeight = LINE_BAR_HEIGHT + 1 + (hasTitledBars ? TITLED_BAR_HEIGHT + 1 : 0);
  const freeHeight =
    rowHeight - sizes.numberSize - 2 * sizes.numberMargin - sizes.dotRowHeight - barAreaHeight;
  return {
    ...sizes,
    numberFontSize: sizes.numberFontSize * Math.min(fontScale, GRID_MAX_FONT_SCALE),
    badgeAreaHeight: Math.min(MAX_BADGE_AREA_HEIGHT, Math.floor(freeHeight)),
    hasTwoBadgeLines: freeHeight >= MIN_TWO_LINE_BADGE_HEIGHT,
    hasTitledBars,
    isNarrow,
  };
}
