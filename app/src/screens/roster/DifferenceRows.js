import { ExpandableRows } from '../../components/ExpandableRows.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { OccurrenceRow } from './OccurrenceRow.js';

/** Lists everything on `selectedDate` or, without one, the changes in `month`. */
export function DifferenceRows({ month, differencesByDate, selectedDate }) {
  const differences = [...differencesByDate]
    .flatMap(([date, items]) => items.map((item) => ({ ...item, date })))
    .filter(({ date, status }) => (selectedDate ? date === selectedDate : status !== 'unchanged'));
  const title = selectedDate
    ? formatDate(selectedDate, 'weekdayDayMonth')
    : t('roster.preview.monthChanges', { month: formatDate(month, 'month') });

  return (
    <ExpandableRows
      key={title}
      title={title}
      items={differences}
      renderItem={({ status, ...difference }, index) => (
        <OccurrenceRow key={index} value={t(`roster.preview.statuses.${status}`)} {...difference} />
      )}
    />
  );
}
