export const GRID_PADDING = 4;

const COMPACT_ROW_HEIGHT = 70;
const MIN_TITLED_ROW_HEIGHT = 88;
const MAX_BADGE_AREA_HEIGHT = 40;

/**
 * Divides a week row's height between the day number, the badges, the dots and the bars of
 * multi-day events. The bars' space is reserved in every row, so that badges are equal across a month.
 */
export function getCellLayout(rowHeight) {
  const isCompact = rowHeight < COMPACT_ROW_HEIGHT;
  const numberSize = isCompact ? 18 : 26;
  const numberMargin = isCompact ? 1 : 2;
  const barAreaHeight = rowHeight >= MIN_TITLED_ROW_HEIGHT ? 17 : 3;
  const dotRowHeight = isCompact ? 7 : 12;
  const freeHeight = rowHeight - numberSize - 2 * numberMargin - dotRowHeight - barAreaHeight;
  return {
    isCompact,
    numberSize,
    numberMargin,
    dotRowHeight,
    barAreaHeight,
    badgeAreaHeight: Math.min(MAX_BADGE_AREA_HEIGHT, Math.floor(freeHeight)),
  };
}
