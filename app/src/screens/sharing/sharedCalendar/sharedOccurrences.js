// A shared occurrence also has the `calendar` and the `eventType` that its owner shares.
import { isNightShift, isShift } from '@daymoon/domain';

import { createOccurrenceBlock } from '../../../components/weekGrid/createOccurrenceBlock.js';
import { getShiftAppearance } from '../../../constants/colors.js';
import { t } from '../../../i18n/index.js';

/** With the detail level `busy`, events and types have no names. */
export function getSharedTitle({ event, eventType }) {
  return event.title || event.shiftLabel || eventType.name || t('sharing.view.busy');
}

/** A recipient receives time off as a Work event that is not busy, without `timeOffKind`. */
export function isTimedShift({ event }) {
  return isShift(event) && event.isBusy && !event.allDay;
}

export function getShiftIcon(theme, occurrence) {
  if (!isTimedShift(occurrence)) return null;
  return getShiftAppearance(theme, { isNight: isNightShift(occurrence) }).icon;
}

/** Templates are private, so a shift takes its type's colour like any other event. */
export function createSharedBlock(theme, occurrence) {
  return {
    ...createOccurrenceBlock(theme, occurrence, { isShift: false, color: occurrence.eventType.color }),
    title: getSharedTitle(occurrence),
    icon: getShiftIcon(theme, occurrence),
  };
}
