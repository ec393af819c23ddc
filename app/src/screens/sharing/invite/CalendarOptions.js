import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CalendarTile } from '../../../components/CalendarTile.js';
import { FieldError } from '../../../components/FieldError.js';
import { OptionRow } from '../../../components/OptionRow.js';
import { SPACING } from '../../../constants/tokens.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { formatList } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** Returns the user's calendars, each with the `typeNames` of the events that a recipient would see. */
function useCalendarContents() {
  const calendars = useRecords('calendars');
  const eventTypes = useRecords('eventTypes');
  const events = useRecords('events');

  return useMemo(() => {
    const typeIdsByCalendarId = new Map(calendars.map(({ id }) => [id, new Set()]));
    events.forEach(({ calendarId, typeId }) => typeIdsByCalendarId.get(calendarId)?.add(typeId));
    return calendars.map((calendar) => ({
      ...calendar,
      typeNames: eventTypes
        .filter(({ id, enabled }) => enabled && typeIdsByCalendarId.get(calendar.id).has(id))
        .map(({ name }) => name),
    }));
  }, [calendars, eventTypes, events]);
}

function describeContents(typeNames) {
  if (typeNames.length === 0) return t('sharing.invite.emptyCalendar');
  return t('sharing.invite.holdsTypes', { types: formatList(typeNames) });
}

export function CalendarOptions({ control }) {
  const calendars = useCalendarContents();
  const {
    field: { value: selectedIds, onChange },
    fieldState: { error },
  } = useController({ control, name: 'calendarIds' });

  function toggleCalendar(calendarId) {
    const otherIds = selectedIds.filter((id) => id !== calendarId);
    onChange(selectedIds.includes(calendarId) ? otherIds : [...otherIds, calendarId]);
  }

  return (
    <View style={styles.rows}>
      {calendars.map(({ id, name, color, typeNames }) => (
        <OptionRow
          key={id}
          role="checkbox"
          left={<CalendarTile calendarId={id} color={color} />}
          title={name}
          subtitle={describeContents(typeNames)}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleCalendar(id)}
        />
      ))}
      <FieldError message={error?.message} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  error: { marginHorizontal: SPACING.lg },
});
