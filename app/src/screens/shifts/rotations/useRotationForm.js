import {
  getCalendarIdForType,
  getDefaultChangeDate,
  getLaterDate,
  getRotationPattern,
  resolveRotationPreset,
  ROTATION_PRESET_IDS,
} from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useClock } from '../../../contexts/ClockContext.js';
import { useStore } from '../../../contexts/StoreContext.js';
import { findEventsFrom } from '../useEventsFrom.js';
import { createRotationFormSchema, getDefaultRotationName } from './rotationForm.js';
import { useRotationTemplates } from './useRotationTemplates.js';

const WATCHED_FIELDS = ['calendarId', 'shiftTemplateIds', 'firstDate', 'lastDate', 'fromDate'];

function createNewState({ store, templates, today }) {
  const { shiftTemplateIds, newTemplates } = resolveRotationPreset(
    ROTATION_PRESET_IDS[0],
    templates,
    randomUUID,
  );
  const calendarId = getCalendarIdForType({ kind: 'work' }, store.getRecords('calendars'));
  return {
    id: randomUUID(),
    newTemplates,
    defaultChangeDate: null,
    values: {
      calendarId,
      shiftTemplateIds,
      firstDate: today,
      lastDate: null,
      customName: null,
      fromDate: null,
    },
  };
}

function createStoredState(rotation, { store, templates, today, timeZone }) {
  const { id, name, calendarId, shiftTemplateIds, firstDate, lastDate } = rotation;
  const defaultName = getDefaultRotationName(getRotationPattern(shiftTemplateIds, templates));
  const customName = name === defaultName ? null : name;
  const events = findEventsFrom(store, today);
  return {
    id,
    newTemplates: [],
    defaultChangeDate: getDefaultChangeDate({ rotationId: id, events, nowMs: Date.now(), timeZone }),
    values: { calendarId, shiftTemplateIds, firstDate, lastDate, customName, fromDate: null },
  };
}

/**
 * Holds the editor's values. `draft` lacks only the `events` and the rotation's name that
 * `planRotationSave` takes. `newTemplates` are the unsaved templates that presets have added.
 */
export function useRotationForm(previousRotation) {
  const store = useStore();
  const { today, timeZone } = useClock();
  const storedTemplates = useRotationTemplates(previousRotation);
  const [initialState] = useState(() => {
    const sources = { store, templates: storedTemplates, today, timeZone };
    return previousRotation ? createStoredState(previousRotation, sources) : createNewState(sources);
  });
  const [presetTemplates, setPresetTemplates] = useState(initialState.newTemplates);
  const newTemplates = presetTemplates.filter(
    ({ id }) => !storedTemplates.some((stored) => stored.id === id),
  );
  const templates = [...storedTemplates, ...newTemplates];

  const form = useForm({
    resolver: zodResolver(createRotationFormSchema(templates)),
    defaultValues: initialState.values,
  });
  const [calendarId, shiftTemplateIds, firstDate, lastDate, selectedFromDate] = useWatch({
    control: form.control,
    name: WATCHED_FIELDS,
  });
  // Unless the user selects a date, the previous pattern continues until the new first date.
  const { defaultChangeDate } = initialState;
  const fromDate = selectedFromDate ?? (defaultChangeDate && getLaterDate(defaultChangeDate, firstDate));
  const rotation = { id: initialState.id, calendarId, shiftTemplateIds, firstDate, lastDate };
  const draft = { rotation, previousRotation, fromDate, templates, today, timeZone };

  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true });
    // An error can belong to another field than the one that changed.
    form.trigger(WATCHED_FIELDS);
  }

  function applyPreset(presetId) {
    const preset = resolveRotationPreset(presetId, templates, randomUUID);
    setPresetTemplates([...presetTemplates, ...preset.newTemplates]);
    form.setValue('shiftTemplateIds', preset.shiftTemplateIds, { shouldDirty: true });
    if (fromDate) form.setValue('firstDate', fromDate, { shouldDirty: true });
    form.clearErrors('shiftTemplateIds');
  }

  return { form, draft, newTemplates, setField, applyPreset };
}
