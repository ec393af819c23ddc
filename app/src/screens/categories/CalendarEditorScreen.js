import { getDefaultCalendar, planCalendarSave } from '@daymoon/domain';

import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useRecords, useStore } from '../../contexts/StoreContext.js';
import { useActiveOutgoingShares } from '../../hooks/useShares.js';
import { t } from '../../i18n/index.js';
import { describeRecipients, filterCalendarShares } from './audience.js';
import { CategoryForm } from './CategoryForm.js';
import { DeleteCalendarButton } from './DeleteCalendarButton.js';
import { useCategoryForm } from './useCategoryForm.js';

export function CalendarEditorScreen({ route }) {
  const calendarId = route.params?.calendarId;
  const store = useStore();
  const defaultCalendar = getDefaultCalendar(useRecords('calendars'));
  const shares = filterCalendarShares(useActiveOutgoingShares(), calendarId);
  const form = useCategoryForm({
    collection: 'calendars',
    id: calendarId,
    defaultFields: { becomesDefault: false },
    planSave: ({ becomesDefault, ...calendar }) =>
      planCalendarSave({ calendar, becomesDefault, calendars: store.getRecords('calendars') }),
  });
  const { record, values, setField, deleteRecord } = form;
  const rowProps = { icon: 'star-outline', title: t('categories.calendars.isDefault') };

  const optionRow =
    record && record === defaultCalendar && !values.becomesDefault ? (
      <ListRow {...rowProps} subtitle={t('categories.calendars.isDefaultLocked')} />
    ) : (
      <SwitchRow
        {...rowProps}
        subtitle={t('categories.calendars.isDefaultHint')}
        isOn={values.becomesDefault}
        onChange={(value) => setField('becomesDefault', value)}
      />
    );

  return (
    <CategoryForm
      heading={t(calendarId ? 'categories.calendars.edit' : 'categories.calendars.new')}
      form={form}
      optionRow={optionRow}
    >
      {shares.length > 0 && (
        <Notice
          severity="info"
          icon="account-multiple"
          message={describeRecipients('categories.calendars.sharedWith', shares)}
        />
      )}
      {record && <DeleteCalendarButton calendar={record} onDelete={deleteRecord} />}
    </CategoryForm>
  );
}
