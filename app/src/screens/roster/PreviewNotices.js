import { isUnreadableEntry } from '@daymoon/domain/import';

import { Notice } from '../../components/Notice.js';
import { t } from '../../i18n/index.js';

function PreviewNotice({ name, count, ...noticeProps }) {
  const key = `roster.preview.notices.${name}`;
  return <Notice title={t(`${key}.title`, { count })} message={t(`${key}.message`)} {...noticeProps} />;
}

/** What the user must know before importing, above the details. */
export function PreviewNotices({ plan, notices }) {
  const { changes, counts, skippedEntries, lostNoteCount } = plan;
  const unreadableCount = skippedEntries.filter(isUnreadableEntry).length;
  const expandedSeriesCount = notices.filter(({ kind }) => kind === 'seriesExpanded').length;
  const isComplete = counts.unchanged > 0 || skippedEntries.some(({ reason }) => reason === 'alreadyEntered');

  return (
    <>
      {changes.length === 0 && unreadableCount === 0 && isComplete && (
        <PreviewNotice severity="info" name="upToDate" />
      )}
      {unreadableCount > 0 && <PreviewNotice name="unreadable" count={unreadableCount} />}
      {changes.length > 0 && expandedSeriesCount > 0 && (
        <PreviewNotice severity="info" name="expandedSeries" count={expandedSeriesCount} />
      )}
      {lostNoteCount > 0 && (
        <PreviewNotice name="lostNotes" icon="note-remove-outline" count={lostNoteCount} />
      )}
    </>
  );
}
