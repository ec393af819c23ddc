import { findOccurrence, isHealthType } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';

import { useClock } from '../../contexts/ClockContext.js';
import { useRecord, useRecords } from '../../contexts/StoreContext.js';
import { t } from '../../i18n/index.js';
import { EventForm } from './EventForm.js';
import { TypeChips } from './TypeChips.js';
import { useDraftForm } from './useDraftForm.js';
import { useOccurrenceActions } from './useOccurrenceActions.js';

export function StoredEventEditor({ eventId, date, initialDraft }) {
  const navigation = useNavigation();
  const { timeZone } = useClock();
  const event = useRecord('events', eventId);
  const eventTypes = useRecords('eventTypes').filter(
    (eventType) => eventType.enabled && !isHealthType(eventType),
  );
  const draftForm = useDraftForm(initialDraft);
  const { saveDraft, deleteOccurrence } = useOccurrenceActions({ eventId, date, initialDraft });

  return (
    <EventForm
      heading={t('editor.heading.existing')}
      draftForm={draftForm}
      typeSelector={
        <TypeChips
          eventTypes={eventTypes}
          selectedTypeId={draftForm.draft.typeId}
          onSelect={draftForm.selectType}
        />
      }
      occurrence={findOccurrence(event, date, timeZone)}
      onSave={saveDraft}
      onDuplicate={() => navigation.replace('EventEditor', { eventId, date, isDuplicate: true })}
      onDelete={deleteOccurrence}
    />
  );
}
