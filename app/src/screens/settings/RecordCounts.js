import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/Section.js';
import { formatCount } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const CATEGORIES = [
  { name: 'events', icon: 'calendar-month-outline', collections: ['events'] },
  { name: 'notes', icon: 'note-text-outline', collections: ['notes'] },
  { name: 'periodLogs', icon: 'water-outline', collections: ['periodLogs'] },
  { name: 'poopLogs', icon: 'emoticon-poop-outline', collections: ['poopLogs'] },
  { name: 'templates', icon: 'clock-outline', collections: ['shiftTemplates', 'rotations'] },
  { name: 'types', icon: 'shape-outline', collections: ['eventTypes', 'calendars'] },
];

/** `recordCounts` is the result of `countUserRecords`. */
export function RecordCounts({ title, recordCounts }) {
  const rows = CATEGORIES.map(({ collections, ...category }) => ({
    ...category,
    count: collections.reduce((sum, collection) => sum + recordCounts[collection], 0),
  })).filter(({ name, count }) => count > 0 || name === 'events');

  return (
    <RowGroup title={title}>
      {rows.map(({ name, icon, count }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`settings.recordCounts.${name}`)}
          value={formatCount(count)}
        />
      ))}
      {recordCounts.settings + recordCounts.preferences > 0 && (
        <ListRow icon="cog-outline" title={t('settings.recordCounts.settings')} />
      )}
    </RowGroup>
  );
}
