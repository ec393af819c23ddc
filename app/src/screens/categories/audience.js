import { formatList } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const MAX_LISTED_RECIPIENTS = 4;

export function filterCalendarShares(shares, calendarId) {
  return shares.filter((share) => share.calendarId === calendarId);
}

export function describeAudienceSize(shares, calendarId) {
  return t('common.calendarField.audience', { count: filterCalendarShares(shares, calendarId).length });
}

/** Returns the text `textKey` with the recipients of `shares` as `names`, or `null` if there are none. */
export function describeRecipients(textKey, shares, values) {
  if (shares.length === 0) return null;
  const namesByEmail = new Map(
    shares.map((share) => [share.recipientEmail, share.recipientName ?? share.recipientEmail]),
  );
  const names = [...namesByEmail.values()].slice(0, MAX_LISTED_RECIPIENTS);
  const unlistedCount = namesByEmail.size - names.length;
  if (unlistedCount > 0) names.push(t('categories.deletion.otherRecipients', { count: unlistedCount }));
  return t(textKey, { ...values, names: formatList(names) });
}
