import { isHealthType, PERIOD_TYPE_ID, planDraftCreation, POOP_TYPE_ID } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useRecords, useRecordsById } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { createDiscardDialog } from '../../hooks/useEditorCompletion.js';
import { t } from '../../i18n/index.js';
import { PeriodLogEditor } from '../tracking/PeriodLogEditor.js';
import { PoopLogEditor } from '../tracking/PoopLogEditor.js';
import { EventForm } from './EventForm.js';
import { TypeChips } from './TypeChips.js';
import { useDraftForm } from './useDraftForm.js';

const HEALTH_EDITORS_BY_TYPE_ID = { [PERIOD_TYPE_ID]: PeriodLogEditor, [POOP_TYPE_ID]: PoopLogEditor };

function NoEnabledTypes({ heading, typeSelector }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={heading} exit="close" />}>
      {typeSelector}
      <EmptyState
        icon="shape-outline"
        title={t('editor.noTypes.title')}
        message={t('editor.noTypes.message')}
        action={{ label: t('editor.noTypes.action'), onPress: () => navigation.replace('TypesAndCalendars') }}
      />
    </Screen>
  );
}

/** Creates an event or a health log. The event draft is kept while a health editor is shown. */
export function NewEventEditor({ heading, initialDraft, initialTypeId }) {
  const commit = useCommit();
  const { showDialog } = useFeedback();
  const eventTypesById = useRecordsById('eventTypes');
  const enabledTypes = useRecords('eventTypes').filter(({ enabled }) => enabled);
  const draftForm = useDraftForm(initialDraft);
  const [requestedTypeId, setRequestedTypeId] = useState(initialTypeId);
  const HealthEditor = HEALTH_EDITORS_BY_TYPE_ID[requestedTypeId];
  const selectedTypeId = HealthEditor ? requestedTypeId : draftForm.draft.typeId;

  function confirmDiscard() {
    const { name } = eventTypesById.get(selectedTypeId);
    return showDialog(createDiscardDialog(t('editor.discardLog.title', { name })));
  }

  async function switchType(eventType, hasUnsavedLog) {
    if (eventType.id === selectedTypeId) return;
    if (hasUnsavedLog && !(await confirmDiscard())) return;
    setRequestedTypeId(eventType.id);
    if (!isHealthType(eventType)) draftForm.selectType(eventType);
  }

  function renderTypeChips(hasUnsavedLog) {
    return (
      <TypeChips
        eventTypes={enabledTypes}
        selectedTypeId={selectedTypeId}
        onSelect={(eventType) => switchType(eventType, hasUnsavedLog)}
      />
    );
  }

  function createEvent(draft) {
    return commit((context) => planDraftCreation(draft, eventTypesById, context), {
      message: t('editor.added'),
    });
  }

  if (HealthEditor) {
    const { span, title, note } = draftForm.draft;
    return (
      <HealthEditor
        date={span.startDate}
        renderTypeChips={renderTypeChips}
        hasHiddenInput={Boolean(title || note)}
      />
    );
  }
  if (enabledTypes.every(isHealthType))
    return <NoEnabledTypes heading={heading} typeSelector={renderTypeChips(false)} />;
  return (
    <EventForm
      heading={heading}
      draftForm={draftForm}
      typeSelector={renderTypeChips(false)}
      onSave={createEvent}
    />
  );
}
