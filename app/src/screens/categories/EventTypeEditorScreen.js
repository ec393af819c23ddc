import { createPutChange, isHealthType, planTypeDeletion } from '@daymoon/domain';

import { RowGroup } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useRecords, useStore } from '../../contexts/StoreContext.js';
import { useActiveOutgoingShares } from '../../hooks/useShares.js';
import { t } from '../../i18n/index.js';
import { describeRecipients } from './audience.js';
import { CategoryForm } from './CategoryForm.js';
import { DeleteCategoryButton } from './DeleteCategoryButton.js';
import { IconPicker } from './IconPicker.js';
import { useCategoryForm } from './useCategoryForm.js';

function DeleteTypeButton({ eventType, onDelete }) {
  const typeId = eventType.id;
  const store = useStore();
  const targets = useRecords('eventTypes').filter((target) => target.id !== typeId && !isHealthType(target));
  const events = useRecords('events').filter((event) => event.typeId === typeId);
  const calendarIds = new Set(events.map(({ calendarId }) => calendarId));
  const shares = useActiveOutgoingShares().filter(({ calendarId }) => calendarIds.has(calendarId));

  function listConsequences(targetTypeId) {
    const isTargetEnabled = targets.some(({ id, enabled }) => id === targetTypeId && enabled);
    return [isTargetEnabled && describeRecipients('categories.deletion.typeAudience', shares)];
  }

  function deleteType(targetTypeId) {
    onDelete((context) =>
      planTypeDeletion({ typeId, targetTypeId, events: store.getRecords('events') }, context),
    );
  }

  return (
    <DeleteCategoryButton
      label={t('categories.types.delete')}
      name={eventType.name}
      contents={{ events }}
      targets={targets}
      describeTarget={({ enabled }) => !enabled && t('categories.types.disabled')}
      listConsequences={listConsequences}
      onDelete={deleteType}
    />
  );
}

export function EventTypeEditorScreen({ route }) {
  const { typeId, isHabit = false } = route.params ?? {};
  const form = useCategoryForm({
    collection: 'eventTypes',
    id: typeId,
    defaultFields: { kind: 'custom', icon: 'star', isHabit },
    planSave: (eventType) => [createPutChange('eventTypes', eventType)],
  });
  const { record, values, setField, deleteRecord } = form;
  const newHeading = t(isHabit ? 'categories.types.newHabit' : 'categories.types.new');

  return (
    <CategoryForm
      heading={typeId ? t('categories.types.edit') : newHeading}
      form={form}
      optionRow={
        <SwitchRow
          icon="fire"
          title={t('categories.types.isHabit')}
          subtitle={t('categories.types.isHabitHint')}
          isOn={values.isHabit}
          onChange={(value) => setField('isHabit', value)}
        />
      }
    >
      <RowGroup title={t('categories.types.icon')}>
        <IconPicker value={values.icon} color={values.color} onChange={(icon) => setField('icon', icon)} />
      </RowGroup>
      {record?.kind === 'custom' && <DeleteTypeButton eventType={record} onDelete={deleteRecord} />}
    </CategoryForm>
  );
}
