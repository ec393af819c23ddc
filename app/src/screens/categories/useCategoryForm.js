import { createCategoryFormSchema, pickChangedValues } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SWATCHES } from '../../constants/tokens.js';
import { useRecord, useRecords, useStore } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useEditorCompletion } from '../../hooks/useEditorCompletion.js';
import { t } from '../../i18n/index.js';

// The swatches before green are close to the colours of the built-in records.
const SUGGESTED_SWATCHES = SWATCHES.slice(SWATCHES.findIndex(({ name }) => name === 'green'));

function suggestColor(records) {
  const isUnused = ({ light }) => records.every(({ color }) => color !== light);
  return ([...SUGGESTED_SWATCHES, ...SWATCHES].find(isUnused) ?? SUGGESTED_SWATCHES[0]).light;
}

/**
 * The form of the event type or calendar `id`, or of a new one that starts with `defaultFields`.
 * `planSave(fields)` returns the changes that store the edited record.
 */
export function useCategoryForm({ collection, id, defaultFields, planSave }) {
  const store = useStore();
  const commit = useCommit();
  const records = useRecords(collection);
  const record = useRecord(collection, id);
  const [initialValues] = useState({ name: '', color: suggestColor(records), ...defaultFields, ...record });
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createCategoryFormSchema(records, initialValues.name)),
  });
  const values = useWatch({ control });
  const { isFinishing, finishEditing } = useEditorCompletion(formState.isDirty);

  // Only the edited fields are written. A record that another device deleted meanwhile gets a new id.
  function saveValues(validValues) {
    function planChanges({ createId }) {
      const baseRecord = store.getRecord(collection, id) ?? { ...initialValues, id: createId() };
      return planSave({ ...baseRecord, ...pickChangedValues(validValues, initialValues) });
    }
    return finishEditing(() =>
      commit(planChanges, { message: t('categories.saved', { name: validValues.name }) }),
    );
  }

  function deleteRecord(planDeletion) {
    const message = t('categories.deleted', { name: record.name });
    return finishEditing(() => commit(planDeletion, { message, canUndo: true }));
  }

  return {
    record,
    values,
    control,
    nameError: formState.errors.name,
    isFinishing,
    setField: (name, value) => setValue(name, value, { shouldDirty: true }),
    saveRecord: handleSubmit(saveValues),
    deleteRecord,
  };
}
