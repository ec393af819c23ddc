import { getFirstOccurrence } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';

import { ExpandableRows } from '../../components/ExpandableRows.js';
import { Footnote } from '../../components/Footnote.js';
import { ListRow } from '../../components/ListRow.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatShortDate, joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const EDITORS_BY_COLLECTION = {
  calendars: { routeName: 'CalendarEditor', idParam: 'calendarId' },
  eventTypes: { routeName: 'EventTypeEditor', idParam: 'typeId' },
  shiftTemplates: { routeName: 'ShiftTemplateEditor', idParam: 'templateId' },
  rotations: { routeName: 'RotationEditor', idParam: 'rotationId' },
  events: { routeName: 'EventEditor', idParam: 'eventId' },
};

function RejectedChangeRow({ entry: { collection, record, rejection } }) {
  const navigation = useNavigation();
  const { today, timeZone } = useClock();
  const date = collection === 'events' ? getFirstOccurrence(record, timeZone).date : undefined;
  const editor = record.deleted ? undefined : EDITORS_BY_COLLECTION[collection];
  const reasonsByCode = t('account.rejected.reasons');

  return (
    <ListRow
      title={joinDetails([
        date ? formatShortDate(date, today) : t(`account.rejected.collections.${collection}`),
        record.title ?? record.name ?? record.label,
        record.deleted && t('account.rejected.deleted'),
      ])}
      subtitle={reasonsByCode[rejection.code] ?? reasonsByCode.invalid_record}
      onPress={editor && (() => navigation.navigate(editor.routeName, { [editor.idParam]: record.id, date }))}
    />
  );
}

/** `entries` is the result of `listRejectedEntries`. */
export function RejectedChanges({ entries }) {
  return (
    <>
      <ExpandableRows
        title={t('account.rejected.title')}
        items={entries}
        initialCount={3}
        renderItem={(entry) => (
          <RejectedChangeRow key={`${entry.collection}/${entry.record.id}`} entry={entry} />
        )}
      />
      <Footnote icon="information-outline">{t('account.rejected.footnote')}</Footnote>
    </>
  );
}
