import { Notice } from '../../components/Notice.js';
import { formatList } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const MAX_LISTED_RECIPIENTS = 3;

function describeCalendarShares(shares) {
  const recipients =
    shares.length > MAX_LISTED_RECIPIENTS
      ? t('settings.sharedCalendars.recipientCount', { count: shares.length })
      : formatList(shares.map((share) => share.recipientName ?? share.recipientEmail));
  return t('settings.sharedCalendars.description', { name: shares[0].calendarName, recipients });
}

/** Names each calendar in `shares` with its recipients. Renders nothing without shares. */
export function SharedCalendarsNotice({ title, shares }) {
  if (shares.length === 0) return null;
  const calendarIds = [...new Set(shares.map(({ calendarId }) => calendarId))];
  const lines = calendarIds.map((id) =>
    describeCalendarShares(shares.filter(({ calendarId }) => calendarId === id)),
  );
  return <Notice icon="account-multiple" title={title} message={lines.join('\n')} />;
}
