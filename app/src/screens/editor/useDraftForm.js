import {
  eventDraftSchema,
  pickChangedValues,
  setDraftTemplate,
  setDraftType,
  updateDefaultTitle,
} from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { selectionAsync } from 'expo-haptics';
import { useForm, useWatch } from 'react-hook-form';

import { useRecords, useRecordsById } from '../../contexts/StoreContext.js';

/** Holds an event draft in a form. Its submit handlers receive the draft as typed. */
export function useDraftForm(initialDraft) {
  const eventTypesById = useRecordsById('eventTypes');
  const calendars = useRecords('calendars');
  const form = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(eventDraftSchema, undefined, { raw: true }),
    mode: 'onChange',
  });
  const draft = useWatch({ control: form.control });

  function setDraft(nextDraft) {
    const changedValues = pickChangedValues(updateDefaultTitle(nextDraft, draft, eventTypesById), draft);
    for (const [name, value] of Object.entries(changedValues))
      form.setValue(name, value, { shouldDirty: true });
    form.trigger();
  }

  function selectType(eventType) {
    selectionAsync();
    setDraft(setDraftType(draft, eventType, calendars));
  }

  function selectTemplate(template) {
    selectionAsync();
    setDraft(setDraftTemplate(draft, template, calendars));
  }

  return {
    control: form.control,
    handleSubmit: form.handleSubmit,
    draft,
    setDraft,
    selectType,
    selectTemplate,
  };
}
