import {
  findSpanErrorCode,
  getOverlapRange,
  getSpanOccurrence,
  getZonedDate,
  listDraftOverlaps,
  truncateText,
} from '@daymoon/domain';
import { useMemo } from 'react';

import { Notice } from '../../components/Notice.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useStore } from '../../contexts/StoreContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { formatShortDate, formatTimeZone, joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { listOccurrences } from '../../services/store/selectors.js';

const MAX_LISTED_OVERLAPS = 3;
const MAX_LISTED_TITLE_LENGTH = 22;

export function TimeZoneNotice({ span }) {
  const { timeZone, today } = useClock();
  const { formatInterval } = useTimeFormat();
  if (span.allDay || span.tz === timeZone) return null;
  const interval = getSpanOccurrence(span);
  const date = formatShortDate(getZonedDate(interval.startMs, timeZone), today);

  return (
    <Notice
      severity="info"
      icon="earth"
      title={t('editor.otherZone.title', { zone: formatTimeZone(span.tz) })}
      message={
        !findSpanErrorCode(span) && t('editor.otherZone.message', { date, times: formatInterval(interval) })
      }
    />
  );
}

/** Does not subscribe to the store, or a saved draft would overlap itself while the editor closes. */
function useNearbyOccurrences(span) {
  const store = useStore();
  const { timeZone } = useClock();
  const { startDate, endDate } = getOverlapRange(span);
  return useMemo(
    () => listOccurrences(store, { startDate, endDate }, timeZone),
    [store, startDate, endDate, timeZone],
  );
}

function shortenTitle(title) {
  const prefix = truncateText(title, MAX_LISTED_TITLE_LENGTH);
  return prefix === title ? title : `${prefix.trimEnd()}…`;
}

export function OverlapNotice({ draft, editedOccurrence }) {
  const { formatInterval } = useTimeFormat();
  const overlaps = listDraftOverlaps(draft, useNearbyOccurrences(draft.span), editedOccurrence);
  if (overlaps.length === 0) return null;

  const lines = overlaps
    .slice(0, MAX_LISTED_OVERLAPS)
    .map((overlap) =>
      joinDetails([
        shortenTitle(overlap.event.title),
        overlap.event.allDay ? t('editor.allDay') : formatInterval(overlap),
      ]),
    );
  const unlistedCount = overlaps.length - lines.length;
  if (unlistedCount > 0) lines.push(t('editor.overlap.more', { count: unlistedCount }));

  return <Notice title={t('editor.overlap.title', { count: overlaps.length })} message={lines.join('\n')} />;
}
