import { getCalendarIdForType } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button.js';
import { MissingRecordScreen } from '../../../components/MissingRecordScreen.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { useRecord, useRecords } from '../../../contexts/StoreContext.js';
import { t } from '../../../i18n/index.js';
import { useEditorExit } from '../useEditorExit.js';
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
  const { isSubmitting, submitAndExit } = useEditorExit(isDirty && !isMissing);
  const title = t(templateId ? 'shifts.template.edit' : 'shifts.template.new');

  function saveTemplate(values) {
    if (!template) return submitAndExit(() => createTemplate(values));
    // Untouched fields keep what a sync may have delivered while the form was open.
    const editedFields = Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name]));
    return submitAndExit(() => updateTemplate(template, editedFields));
  }

  if (isMissing && !isSubmitting) {
    return <MissingRecordScreen screenTitle={title} title={t('shifts.template.missing')} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader title={title} exit="close">
          <Button
            disabled={form.formState.isSubmitting || isSubmitting}
            onPress={form.handleSubmit(saveTemplate)}
          >
            {t('common.save')}
          </Button>
        </ScreenHeader>
      }
    >
      <TemplateFields form={form} />
      {templateId && (
        <Button
          mode="text"
          icon="trash-can-outline"
          isDestructive
          disabled={isSubmitting}
          onPress={() => submitAndExit(() => deleteTemplate(template))}
        >
          {t('shifts.template.delete')}
        </Button>
      )}
    </Screen>
  );
}
