import { createTemplateSwap } from '@daymoon/domain';

import { AddRow } from '../../../components/AddRow.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { useRecordCreation } from '../../../hooks/useRecordCreation.js';
import { t } from '../../../i18n/index.js';
import { TemplateRow } from '../templates/TemplateRow.js';
import { useShiftSwap } from './useShiftSwap.js';

/** `onSelect` receives the function that saves the choice. */
export function TemplateOptions({ occurrence, onSelect }) {
  const templates = useRecords('shiftTemplates');
  const saveSwap = useShiftSwap(occurrence);
  const openTemplateEditor = useRecordCreation('shiftTemplates');
  const createSwap = (template) => createTemplateSwap(occurrence, template, templates);
  const applyTemplate = (template) =>
    saveSwap(createSwap(template), t('shifts.swap.changed', { label: template.label }));

  return (
    <>
      {templates
        .filter(({ id }) => id !== occurrence.event.shiftTemplateId)
        .map((template) => (
          <TemplateRow
            key={template.id}
            template={template}
            calendarId={createSwap(template).fields.calendarId}
            accessory={null}
            onPress={() => onSelect(() => applyTemplate(template))}
          />
        ))}
      <AddRow
        title={t('shifts.template.new')}
        onPress={() => onSelect(() => openTemplateEditor(applyTemplate))}
      />
    </>
  );
}
