import {
  findRotationPresetId,
  getChangeDate,
  getLaterDate,
  getMonth,
  getRotationPattern,
  ROTATION_PRESET_IDS,
} from '@daymoon/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { CalendarField } from '../../../components/CalendarField.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { DeleteButton } from '../../../components/DeleteButton.js';
import { EditorScreen } from '../../../components/EditorScreen.js';
import { MissingRecordScreen } from '../../../components/MissingRecordScreen.js';
import { RowGroup } from '../../../components/Section.js';
import { FormTextField } from '../../../components/TextField.js';
import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useRecord } from '../../../contexts/StoreContext.js';
import { useEditorCompletion } from '../../../hooks/useEditorCompletion.js';
import { t } from '../../../i18n/index.js';
import { createCalendarExit } from '../createCalendarExit.js';
import { PatternEditor } from './PatternEditor.js';
import { RotationDateRows } from './RotationDateRows.js';
import { getDefaultRotationName } from './rotationForm.js';
import { RotationPreview } from './RotationPreview.js';
import { useRotationActions } from './useRotationActions.js';
import { useRotationForm } from './useRotationForm.js';

export function RotationEditorScreen({ route }) {
  const rotationId = route.params?.rotationId;
  const previousRotation = useRecord('rotations', rotationId);
  const { form, draft, newTemplates, setField, applyPreset } = useRotationForm(previousRotation);
  const { saveRotation, deleteRotation } = useRotationActions();
  const { showSnackbar } = useFeedback();
  const [month, setMonth] = useState(getMonth(getChangeDate(draft)));
  const [resolution, setResolution] = useState('skip');
  const { errors, isDirty } = form.formState;
  const isMissing = Boolean(rotationId) && !previousRotation;
  const { isFinishing, finishEditing } = useEditorCompletion(isDirty && !isMissing);

  const { rotation, templates, today } = draft;
  const pattern = getRotationPattern(rotation.shiftTemplateIds, templates);
  const selectedPresetId = findRotationPresetId(pattern);
  const defaultName = getDefaultRotationName(pattern);
  const title = t(rotationId ? 'shifts.rotation.edit' : 'shifts.rotation.new');

  function changeDate(name, date) {
    setField(name, date);
    if (date) setMonth(getMonth(date));
  }

  function submitRotation({ customName }) {
    const namedDraft = { ...draft, resolution, rotation: { ...rotation, name: customName || defaultName } };
    const exitAction = rotationId ? undefined : createCalendarExit(getLaterDate(rotation.firstDate, today));
    return finishEditing(() => saveRotation(namedDraft, newTemplates), exitAction);
  }

  /** The invalid field can be outside the viewport. */
  function reportInvalidForm() {
    showSnackbar({ message: t('editor.errors.summary') });
  }

  if (isMissing && !isFinishing) {
    return <MissingRecordScreen screenTitle={title} title={t('shifts.rotation.missing')} />;
  }

  return (
    <EditorScreen
      title={title}
      isSaveDisabled={isFinishing}
      onSave={form.handleSubmit(submitRotation, reportInvalidForm)}
    >
      <ChipGroup isScrollable>
        {ROTATION_PRESET_IDS.map((presetId) => (
          <Chip
            key={presetId}
            label={t(`shifts.rotation.presets.${presetId}.label`)}
            isSelected={presetId === selectedPresetId}
            onPress={() => presetId !== selectedPresetId && applyPreset(presetId)}
          />
        ))}
      </ChipGroup>
      <PatternEditor
        rotation={rotation}
        templates={templates}
        error={errors.shiftTemplateIds?.message}
        onChange={(shiftTemplateIds) => setField('shiftTemplateIds', shiftTemplateIds)}
      />
      <RotationDateRows draft={draft} lastDateError={errors.lastDate?.message} onChangeDate={changeDate} />
      <RotationPreview
        draft={draft}
        month={month}
        onChangeMonth={setMonth}
        resolution={resolution}
        onChangeResolution={setResolution}
      />
      <NameField control={form.control} defaultName={defaultName} />
      <RowGroup>
        <CalendarField
          value={rotation.calendarId}
          onChange={(calendarId) => setField('calendarId', calendarId)}
        />
      </RowGroup>
      {rotationId && (
        <DeleteButton
          disabled={isFinishing}
          onPress={() => finishEditing(() => deleteRotation(previousRotation))}
        >
          {t('shifts.rotation.delete')}
        </DeleteButton>
      )}
    </EditorScreen>
  );
}

function NameField({ control, defaultName }) {
  const customName = useWatch({ control, name: 'customName' });
  return (
    <FormTextField
      control={control}
      name="customName"
      label={t('shifts.rotation.name')}
      value={customName ?? defaultName}
      errorText={t('shifts.rotation.nameError')}
      returnKeyType="done"
    />
  );
}
