import {
  findSpanErrorCode,
  getOverlapRange,
  getSpanOccurrence,
  getZonedDate,
  listDraftOverlaps,
} from '@daymoon/domain';

import { Notice } from '../../components/Notice.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useOccurrences } from '../../hooks/useOccurrences.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { formatShortDate, joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const MAX_LISTED_OVERLAPS = 3;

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
      title={t('editor.otherZone.title', { zone: span.tz.split('/').at(-1).replaceAll('_', ' ') })}
      message={
        !findSpanErrorCode(span) && t('editor.otherZone.message', { date, times: formatInterval(interval) })
      }
    />
  );
}

export function OverlapNotice({ draft, editedOccurrence }) {
  const { formatInterval } = useTimeFormat();
  const overlaps = listDraftOverlaps(draft, useOccurrences(getOverlapRange(draft.span)), editedOccurrence);
  if (overlaps.length === 0) return null;

  const lines = overlaps
    .slice(0, MAX_LISTED_OVERLAPS)
    .map((overlap) =>
      joinDetails([overlap.event.title, overlap.event.allDay ? t('editor.allDay') : formatInterval(overlap)]),
    );
  const unlistedCount = overlaps.length - lines.length;
  if (unlistedCount > 0) lines.push(t('editor.overlap.more', { count: unlistedCount }));

  return <Notice title={t('editor.overlap.title', { count: overlaps.length })} message={lines.join('\n')} />;
}
