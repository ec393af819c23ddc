import {
  expandEvents,
  getAverageWeeklyMinutes,
  getMonthRange,
  getRotationPattern,
  getSplitDate,
  getWindow,
  isRotationEnded,
  previewRotation,
} from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Notice } from '../../../components/Notice.js';
import { Section } from '../../../components/Section.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { useOccurrences } from '../../../hooks/useOccurrences.js';
import { formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { ConflictNotice } from '../ConflictNotice.js';
import { ShiftMonth } from '../ShiftMonth.js';
import { useEventsFrom } from '../useEventsFrom.js';

/** Shows the conflicts of `draft`, and a month as it will be after saving. */
export function RotationPreview({ draft, month, onChangeMonth, resolution, onChangeResolution }) {
  const { rotation, templates, timeZone } = draft;
  const events = useEventsFrom(getSplitDate(draft));
  const monthRange = getMonthRange(month);
  const { newEvents, conflicts, isOccurrenceKept } = previewRotation({ ...draft, events }, randomUUID);
  const keptOccurrences = useOccurrences(monthRange).filter(isOccurrenceKept);
  const isPatternShift = ({ event }) => event.rotationId === rotation.id && event.recurrence;
  const newShifts = expandEvents(newEvents, getWindow(monthRange, timeZone));
  const weeklyMinutes = getAverageWeeklyMinutes(getRotationPattern(rotation.shiftTemplateIds, templates));

  return (
    <>
      {!draft.previousRotation && <RunningRotationNotice rotation={rotation} />}
      <ConflictNotice conflicts={conflicts} resolution={resolution} onChangeResolution={onChangeResolution} />
      <Section title={t('shifts.rotation.preview', { duration: formatDuration(weeklyMinutes) })}>
        <Card>
          <ShiftMonth
            month={month}
            onChangeMonth={onChangeMonth}
            selectedShifts={[...keptOccurrences.filter(isPatternShift), ...newShifts]}
            occurrences={keptOccurrences.filter((occurrence) => !isPatternShift(occurrence))}
            conflicts={conflicts}
            templates={templates}
          />
        </Card>
      </Section>
    </>
  );
}

/** Skip and Replace settle only overlapping shifts, so a superseded rotation would otherwise continue. */
function RunningRotationNotice({ rotation }) {
  const navigation = useNavigation();
  const runningRotation = useRecords('rotations').find(
    (other) =>
      other.id !== rotation.id &&
      other.calendarId === rotation.calendarId &&
      !isRotationEnded(other, rotation.firstDate) &&
      !isRotationEnded(rotation, other.firstDate),
  );
  if (!runningRotation) return null;

  return (
    <Notice
      severity="info"
      title={t('shifts.rotation.otherRotation.title', { name: runningRotation.name })}
      message={t('shifts.rotation.otherRotation.message')}
    >
      <Button
        mode="outlined"
        onPress={() => navigation.replace('RotationEditor', { rotationId: runningRotation.id })}
      >
        {t('shifts.rotation.otherRotation.action')}
      </Button>
    </Notice>
  );
}
