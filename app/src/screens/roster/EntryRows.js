import { isUnreadableEntry } from '@daymoon/domain/import';
import { Icon, useTheme } from 'react-native-paper';

import { ExpandableRows } from '../../components/ExpandableRows.js';
import { ListRow } from '../../components/ListRow.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatDate, formatShortDate, joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

/** Lists each skipped entry with its reason, the unreadable ones first. */
export function SkippedEntryRows({ entries }) {
  const { colors } = useTheme();
  const { today } = useClock();

  function renderEntry(entry, index) {
    const { rowNumber, date, title, reason, value } = entry;
    const source = joinDetails([
      rowNumber && t('roster.skipped.row', { rowNumber }),
      date && formatShortDate(date, today),
      title,
    ]);
    const iconProps = isUnreadableEntry(entry)
      ? { source: 'alert-circle', color: colors.tertiary }
      : { source: 'debug-step-over', color: colors.onSurfaceVariant };
    return (
      <ListRow
        key={index}
        left={<Icon size={22} {...iconProps} />}
        title={source || t('roster.untitledEvent')}
        subtitle={t(`roster.skipped.reasons.${reason}`, { value })}
      />
    );
  }

  return (
    <ExpandableRows
      title={t('roster.skipped.title', { count: entries.length })}
      items={[...entries.filter(isUnreadableEntry), ...entries.filter((entry) => !isUnreadableEntry(entry))]}
      renderItem={renderEntry}
    />
  );
}

export function AdjustedEntryRows({ notices }) {
  return (
    <ExpandableRows
      title={t('roster.adjusted.title')}
      items={notices}
      renderItem={({ kind, title, date }, index) => (
        <ListRow
          key={index}
          icon="information-outline"
          title={title || t('roster.untitledEvent')}
          subtitle={t(`roster.adjusted.kinds.${kind}`, { date: formatDate(date, 'dayMonthYear') })}
        />
      )}
    />
  );
}
