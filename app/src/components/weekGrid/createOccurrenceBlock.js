import { getOccurrenceKey, isNightShift } from '@daymoon/domain';

import { blendColors, getAccentColor, getShiftAppearance } from '../../constants/colors.js';

const EVENT_FILL_OPACITY = 0.24;

function getEventAppearance(theme, color) {
  const { surface, onSurface, onSurfaceVariant } = theme.colors;
  const accentColor = color ? getAccentColor(theme, color) : onSurfaceVariant;
  return { backgroundColor: blendColors(accentColor, surface, EVENT_FILL_OPACITY), textColor: onSurface };
}

/** Returns a block for `WeekGrid`. `color` is a shift's template colour or an event's type colour, if any. */
export function createOccurrenceBlock(theme, occurrence, { isShift, color }) {
  const { event, startMs, endMs } = occurrence;
  const { icon, backgroundColor, textColor } = isShift
    ? getShiftAppearance(theme, { isNight: isNightShift(occurrence), color })
    : getEventAppearance(theme, color);
  return {
    key: getOccurrenceKey(occurrence),
    title: (isShift && event.shiftLabel) || event.title,
    isAllDay: event.allDay,
    startMs,
    endMs,
    icon,
    backgroundColor,
    textColor,
    occurrence,
  };
}
