import { getCalendarIdForType } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DeleteButton } from '../../../components/DeleteButton.js';
import { EditorScreen } from '../../../components/EditorScreen.js';
import { MissingRecordScreen } from '../../../components/MissingRecordScreen.js';
import { useRecord, useRecords } from '../../../contexts/StoreContext.js';
import { useEditorCompletion } from '../../../hooks/useEditorCompletion.js';
import { t } from '../../../i18n/index.js';
import { TemplateFields } from './TemplateFields.js';
import { NEW_TEMPLATE, templateFormSchema, toTemplateFormValues } from './templateForm.js';
import { useTemplateActions } from './useTemplateActions.js';

export function TemplateEditorScreen({ route }) {
  const templateId = route.params?.templateId;
  const template = useRecord('shiftTemplates', templateId);
  const calendarId = getCalendarIdForType({ kind: 'work' }, useRecords('calendars'));
  const { createTemplate, updateTemplate, deleteTemplate } = useTemplateActions();
  const form = useForm({
    resolver: zodResolver(templateFormSchema),
    defaultValues: toTemplateFormValues(template ?? { ...NEW_TEMPLATE, calendarId }),
  });
  const { isDirty, dirtyFields } = form.formState;
  const isMissing = Boolean(templateId) && !template;
  const { isFinishing, finishEditing } = useEditorCompletion(isDirty && !isMissing);
  const title = t(templateId ? 'shifts.template.edit' : 'shifts.template.new');

  function saveTemplate(values) {
    if (!template) return finishEditing(() => createTemplate(values));
    // Untouched fields keep what a sync may have delivered while the form was open.
    const editedFields = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    return finishEditing(() => updateTemplate(template, editedFields));
  }

  if (isMissing && !isFinishing) {
    return <MissingRecordScreen screenTitle={title} title={t('shifts.template.missing')} />;
  }

  return (
    <EditorScreen title={title} isSaveDisabled={isFinishing} onSave={form.handleSubmit(saveTemplate)}>
      <TemplateFields form={form} />
      {templateId && (
        <DeleteButton disabled={isFinishing} onPress={() => finishEditing(() => deleteTemplate(template))}>
          {t('shifts.template.delete')}
        </DeleteButton>
      )}
    </EditorScreen>
  );
}
