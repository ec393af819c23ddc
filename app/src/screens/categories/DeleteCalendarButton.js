import {
  getCalendarContents,
  getDefaultCalendar,
  getRemainingDefaultCalendar,
  HABITS_CALENDAR_ID,
  planCalendarDeletion,
} from '@daymoon/domain';

import { Notice } from '../../components/Notice.js';
import { useObservable, useServices } from '../../contexts/ServicesContext.js';
import { useRecords, useStore } from '../../contexts/StoreContext.js';
import { useActiveOutgoingShares } from '../../hooks/useShares.js';
import { t } from '../../i18n/index.js';
import { describeAudienceSize, describeRecipients, filterCalendarShares } from './audience.js';
import { DeleteCategoryButton } from './DeleteCategoryButton.js';

const AFFECTED_COLLECTIONS = ['calendars', 'events', 'shiftTemplates', 'rotations'];

function listConsequences({ calendar, targetCalendarId, calendars, shares, isOnline }) {
  const defaultCalendar = getRemainingDefaultCalendar(calendar.id, calendars, shares);
  const { name } = defaultCalendar;
  const describeAudience = (key, calendarId) =>
    describeRecipients(`categories.deletion.${key}`, filterCalendarShares(shares, calendarId), { name });

  return [
    describeAudience('audience', targetCalendarId),
    describeAudience(isOnline ? 'sharesEnd' : 'sharesEndOffline', calendar.id),
    defaultCalendar !== getDefaultCalendar(calendars) && t('categories.deletion.newDefault', { name }),
    calendar.id === HABITS_CALENDAR_ID && describeAudience('checkIns', defaultCalendar.id),
    calendar.payRules && t('categories.deletion.payRules'),
  ];
}

export function DeleteCalendarButton({ calendar, onDelete }) {
  const store = useStore();
  const shares = useActiveOutgoingShares();
  const { isOnline } = useObservable(useServices().adapters.networkStatus);
  const calendars = useRecords('calendars');
  const events = useRecords('events');
  const shiftTemplates = useRecords('shiftTemplates');
  const rotations = useRecords('rotations');

  function deleteCalendar(targetCalendarId) {
    onDelete((context) => {
      const records = Object.fromEntries(
        AFFECTED_COLLECTIONS.map((collection) => [collection, store.getRecords(collection)]),
      );
      return planCalendarDeletion({ calendarId: calendar.id, targetCalendarId, records, shares }, context);
    });
  }

  if (calendars.length === 1) return <Notice severity="info" message={t('categories.calendars.last')} />;
  return (
    <DeleteCategoryButton
      label={t('categories.calendars.delete')}
      name={calendar.name}
      contents={getCalendarContents(calendar.id, { events, shiftTemplates, rotations })}
      targets={calendars.filter(({ id }) => id !== calendar.id)}
      describeTarget={({ id }) => describeAudienceSize(shares, id)}
      listConsequences={(targetCalendarId) =>
        listConsequences({ calendar, targetCalendarId, calendars, shares, isOnline })
      }
      onDelete={deleteCalendar}
    />
  );
}
