import { getMonth, getMonthRange, getPaidMinutes } from '@daymoon/domain';
import { createTimesheet } from '@daymoon/domain/import';
import { useMemo, useState } from 'react';

import { ExpandableRows } from '../../components/ExpandableRows.js';
import { SelectRow } from '../../components/SelectRow.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useRecords, useRecordsById } from '../../contexts/StoreContext.js';
import { formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { createTimesheetFile } from '../../services/roster/exportFiles.js';
import { DateRangeFields } from './DateRangeFields.js';
import { ExportEmptyState } from './ExportEmptyState.js';
import { ExportLayout } from './ExportLayout.js';
import { OccurrenceRow } from './OccurrenceRow.js';

export function TimesheetExport({ formatSelector }) {
  const { today } = useClock();
  const events = useRecords('events');
  const calendarsById = useRecordsById('calendars');
  const [range, setRange] = useState(() => getMonthRange(getMonth(today)));
  const [calendarId, setCalendarId] = useState(null);
  const timesheet = useMemo(
    () => createTimesheet(events, { range, calendarId }),
    [events, range, calendarId],
  );
  const { shifts, paidMinutes, rangeIssue } = timesheet;
  const calendarOptions = [
    { value: null, title: t('roster.export.timesheet.allCalendars') },
    ...[...calendarsById.values()].map(({ id, name }) => ({ value: id, title: name })),
  ];

  return (
    <ExportLayout
      formatSelector={formatSelector}
      description={t('roster.export.timesheet.description')}
      summary={{
        title: t('roster.shiftCount', { count: shifts.length }),
        subtitle: t('roster.export.timesheet.paid', { duration: formatDuration(paidMinutes) }),
      }}
      canExport={shifts.length > 0}
      createFile={() =>
        createTimesheetFile(timesheet, { calendarsById, labels: t('roster.export.timesheet.labels') })
      }
    >
      <DateRangeFields
        range={range}
        error={rangeIssue && t(`roster.export.rangeIssues.${rangeIssue}`)}
        onChange={setRange}
      >
        <SelectRow
          icon="calendar-outline"
          title={t('common.calendarField.label')}
          options={calendarOptions}
          value={calendarId}
          onChange={setCalendarId}
        />
      </DateRangeFields>
      <ExpandableRows
        title={t('roster.export.timesheet.contents')}
        items={shifts}
        renderItem={(shift, index) => (
          <OccurrenceRow
            key={index}
            date={shift.date}
            occurrence={shift}
            value={formatDuration(getPaidMinutes(shift))}
          />
        )}
      />
      {shifts.length === 0 && !rangeIssue && <ExportEmptyState format="timesheet" />}
    </ExportLayout>
  );
}
