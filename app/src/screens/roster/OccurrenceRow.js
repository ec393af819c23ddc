import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { formatDate, joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { useOccurrenceDisplay } from './useOccurrenceDisplay.js';

/** A row for `occurrence` on `date`, which also names the `previousOccurrence` that it replaces. */
export function OccurrenceRow({ date, occurrence, previousOccurrence, ...rowProps }) {
  const { getAppearance, formatTimes } = useOccurrenceDisplay();
  const { icon, textColor, backgroundColor } = getAppearance(occurrence);
  const lines = [formatTimes(occurrence)];
  if (previousOccurrence) {
    const values = { title: previousOccurrence.event.title, times: formatTimes(previousOccurrence) };
    lines.push(t('roster.preview.previously', values));
  }

  return (
    <ListRow
      left={<IconTile icon={icon} color={textColor} backgroundColor={backgroundColor} />}
      title={joinDetails([formatDate(date, 'shortWeekdayDayMonth'), occurrence.event.title])}
      subtitle={lines.join('\n')}
      {...rowProps}
    />
  );
}
