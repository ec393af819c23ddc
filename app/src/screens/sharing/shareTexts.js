import { formatList } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

export function describeShareError({ code }) {
  const textsByCode = t('sharing.errors');
  return textsByCode[code] ?? textsByCode.unknown;
}

/** Returns “Work” and “Personal”, with the quotation marks. */
export function formatCalendarNames(shares) {
  return formatList(shares.map(({ calendarName }) => t('sharing.quotedName', { name: calendarName })));
}

/** The server reveals a recipient's name only after they accept. */
export function getRecipientName({ recipientName, recipientEmail }) {
  return recipientName ?? recipientEmail;
}
