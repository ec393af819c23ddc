import { filterVisibleEvents, WORK_CALENDAR_ID } from '@daymoon/domain';
import { useState } from 'react';

import { CalendarTile } from '../../components/CalendarTile.js';
import { Notice } from '../../components/Notice.js';
import { OptionRow } from '../../components/OptionRow.js';
import { RowGroup } from '../../components/Section.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useRecords } from '../../contexts/StoreContext.js';
import { t } from '../../i18n/index.js';
import { createCalendarFile } from '../../services/roster/exportFiles.js';
import { ExportEmptyState } from './ExportEmptyState.js';
import { ExportLayout } from './ExportLayout.js';

export function CalendarExport({ formatSelector }) {
  const { today } = useClock();
  const calendars = useRecords('calendars');
  const visibleEvents = filterVisibleEvents(useRecords('events'), useRecords('eventTypes'));
  const [selectedId, setSelectedId] = useState(WORK_CALENDAR_ID);
  const selectedCalendar = calendars.find(({ id }) => id === selectedId) ?? calendars[0];
  const listEvents = (calendar) => visibleEvents.filter(({ calendarId }) => calendarId === calendar?.id);
  const events = listEvents(selectedCalendar);

  return (
    <ExportLayout
      formatSelector={formatSelector}
      description={t('roster.export.calendar.description')}
      summary={{ title: t('roster.eventCount', { count: events.length }), subtitle: selectedCalendar?.name }}
      canExport={events.length > 0}
      createFile={() => createCalendarFile(selectedCalendar, events, today)}
    >
      <RowGroup>
        {calendars.map((calendar) => (
          <OptionRow
            key={calendar.id}
            left={<CalendarTile calendarId={calendar.id} color={calendar.color} />}
            title={calendar.name}
            subtitle={t('roster.eventCount', { count: listEvents(calendar).length })}
            isSelected={calendar === selectedCalendar}
            onPress={() => setSelectedId(calendar.id)}
          />
        ))}
      </RowGroup>
      {events.length > 0 ? (
        <Notice
          severity="info"
          icon="lock-outline"
          title={t('roster.export.calendar.privacyTitle')}
          message={t('roster.export.calendar.privacyMessage')}
        />
      ) : (
        <ExportEmptyState format="calendar" />
      )}
    </ExportLayout>
  );
}
