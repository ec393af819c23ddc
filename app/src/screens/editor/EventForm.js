import { getDefaultTitle, isWorkDraft } from '@daymoon/domain';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { EditorScreen } from '../../components/EditorScreen.js';
import { NoteField } from '../../components/NoteField.js';
import { Notice } from '../../components/Notice.js';
import { FormTextField } from '../../components/TextField.js';
import { SPACING } from '../../constants/tokens.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useRecordsById } from '../../contexts/StoreContext.js';
import { useEditorCompletion } from '../../hooks/useEditorCompletion.js';
import { t } from '../../i18n/index.js';
import { DetailFields } from './DetailFields.js';
import { OverlapNotice, TimeZoneNotice } from './DraftNotices.js';
import { ScheduleFields } from './ScheduleFields.js';
import { TemplateChips } from './TemplateChips.js';

/**
 * The editor's screen for the result of `useDraftForm`. `onSave` and `onDelete` resolve to true when
 * it should close. `occurrence` is the stored occurrence, `null` once it is gone, and omitted for a new event.
 */
export function EventForm({ heading, draftForm, typeSelector, occurrence, onSave, onDuplicate, onDelete }) {
  const { control, handleSubmit, draft, setDraft, selectTemplate } = draftForm;
  const eventTypesById = useRecordsById('eventTypes');
  const { showSnackbar } = useFeedback();
  const { isDirty } = useFormState({ control });
  const { isFinishing, finishEditing } = useEditorCompletion(isDirty);

  const saveDraft = handleSubmit(
    (validDraft) => finishEditing(() => onSave(validDraft)),
    () => showSnackbar({ message: t('editor.errors.summary') }),
  );

  return (
    <EditorScreen title={heading} isSaveDisabled={isFinishing} onSave={saveDraft}>
      {occurrence === null && !isFinishing && (
        <Notice title={t('editor.missing.title')} message={t('editor.missing.whileEditing')} />
      )}
      <View style={styles.identity}>
        {typeSelector}
        <FormTextField
          control={control}
          name="title"
          label={t('editor.title')}
          placeholder={getDefaultTitle(draft, eventTypesById)}
          errorText={t('editor.errors.title')}
          returnKeyType="done"
        />
        {isWorkDraft(draft) && (
          <TemplateChips selectedTemplateId={draft.shiftTemplateId} onSelect={selectTemplate} />
        )}
      </View>
      <TimeZoneNotice span={draft.span} />
      <ScheduleFields control={control} draft={draft} onChange={setDraft} />
      {occurrence !== null && <OverlapNotice draft={draft} editedOccurrence={occurrence} />}
      <DetailFields control={control} draft={draft} onChange={setDraft} />
      <NoteField control={control} name="note" />
      {occurrence && (
        <View style={styles.actions}>
          <Button
            mode="outlined"
            icon="content-copy"
            disabled={isFinishing}
            onPress={onDuplicate}
            style={styles.action}
          >
            {t('editor.duplicate')}
          </Button>
          <DeleteButton
            accessibilityLabel={t('editor.deleteEvent')}
            disabled={isFinishing}
            onPress={() => finishEditing(onDelete)}
            style={styles.action}
          >
            {t('common.delete')}
          </DeleteButton>
        </View>
      )}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1 },
});
