import { useClock } from '../contexts/ClockContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { formatClockTime, formatShortDate } from '../i18n/format.js';

/** Edits a `YYYY-MM-DD` value with the platform's picker. */
export function DateField({ label, value, onChange }) {
  const { DateTimeField } = useServices().adapters;
  const { today } = useClock();
  return (
    <DateTimeField
      mode="date"
      label={label}
      text={formatShortDate(value, today)}
      value={value}
      onChange={onChange}
    />
  );
}

/** Edits an `HH:mm` value with the platform's picker. */
export function TimeField({ label, value, onChange }) {
  const { DateTimeField } = useServices().adapters;
  const { uses24HourClock } = useClock();
  return (
    <DateTimeField
      mode="time"
      label={label}
      text={formatClockTime(value, uses24HourClock)}
      value={value}
      onChange={onChange}
    />
  );
}
