import { addDaysToDate, getZonedDate, isAfterLastEvent } from '@daymoon/domain';

import { Notice } from '../../../components/Notice.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useObservable, useServices } from '../../../contexts/ServicesContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatShortDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** Shows the age of the cached events while they cannot be refreshed. */
export function LastUpdatedNotice({ updatedAtMs, hasError }) {
  const { sync, adapters } = useServices();
  const { isOnline } = useObservable(adapters.networkStatus);
  const { error: syncError } = useObservable(sync);
  const { today, timeZone } = useClock();
  const { formatInstant } = useTimeFormat();
  if (isOnline && !syncError && !hasError) return null;

  const date = getZonedDate(updatedAtMs, timeZone);
  const message = t(date === today ? 'sharing.view.lastUpdatedToday' : 'sharing.view.lastUpdated', {
    date: formatShortDate(date, today),
    time: formatInstant(updatedAtMs),
  });
  return <Notice icon="cloud-off-outline" message={message} />;
}

/** Names each owner whose entries stop before the exclusive `endDate`. */
export function LastEntryNotice({ schedules, endDate }) {
  const { today } = useClock();
  const messages = schedules
    .filter((schedule) => isAfterLastEvent(addDaysToDate(endDate, -1), schedule))
    .map(({ name, lastEventDate }) =>
      lastEventDate
        ? t('sharing.view.nothingEnteredAfter', { name, date: formatShortDate(lastEventDate, today) })
        : t('sharing.view.nothingEntered', { name }),
    );
  if (messages.length === 0) return null;
  return <Notice severity="info" icon="calendar-question" message={messages.join('\n')} />;
}
