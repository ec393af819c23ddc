import { useState } from 'react';

import { SegmentedControl } from '../../components/SegmentedControl.js';
import { t } from '../../i18n/index.js';
import { CalendarExport } from './CalendarExport.js';
import { TimesheetExport } from './TimesheetExport.js';

const COMPONENTS_BY_FORMAT = { calendar: CalendarExport, timesheet: TimesheetExport };

export function ExportShiftsScreen() {
  const [format, setFormat] = useState('calendar');
  const FormatExport = COMPONENTS_BY_FORMAT[format];
  const options = Object.keys(COMPONENTS_BY_FORMAT).map((value) => ({
    value,
    label: t(`roster.export.${value}.tab`),
  }));

  return (
    <FormatExport
      formatSelector={<SegmentedControl options={options} value={format} onChange={setFormat} />}
    />
  );
}
