import { useRecords } from '../contexts/StoreContext.js';
import { useRecordCreation } from '../hooks/useRecordCreation.js';
import { useActiveOutgoingShares } from '../hooks/useShares.js';
import { t } from '../i18n/index.js';
import { CalendarTile } from './CalendarTile.js';
import { SelectRow } from './SelectRow.js';

/** A row that chooses a calendar id and says who can see that calendar. */
export function CalendarField({ value, onChange }) {
  const calendars = useRecords('calendars');
  const shares = useActiveOutgoingShares();
  const openCalendarEditor = useRecordCreation('calendars');

  function describeAudience(calendarId) {
    const count = shares.filter((share) => share.calendarId === calendarId).length;
    return t('common.calendarField.audience', { count });
  }

  return (
    <SelectRow
      icon="calendar-outline"
      title={t('common.calendarField.label')}
      subtitle={describeAudience(value)}
      placeholder={t('common.calendarField.deleted')}
      value={value}
      onChange={onChange}
      addAction={{
        label: t('categories.calendars.add'),
        onPress: () => openCalendarEditor(({ id }) => onChange(id)),
      }}
      options={calendars.map(({ id, name, color }) => ({
        value: id,
        title: name,
        subtitle: describeAudience(id),
        left: <CalendarTile calendarId={id} color={color} />,
      }))}
    />
  );
}
