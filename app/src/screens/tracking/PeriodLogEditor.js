import { FLOWS, MOODS, periodLogFormSchema } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DateField } from '../../components/DateTimeFields.js';
import { ListRow } from '../../components/ListRow.js';
import { NoteField } from '../../components/NoteField.js';
import { RowGroup, Section } from '../../components/Section.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useStore } from '../../contexts/StoreContext.js';
import { t } from '../../i18n/index.js';
import { FlowField } from './FlowField.js';
import { formatMood } from './formatLogs.js';
import { FutureDateNotice } from './FutureDateNotice.js';
import { LogEditorScreen } from './LogEditorScreen.js';
import { MultiSelectChips } from './MultiSelectChips.js';
import { SymptomsField } from './SymptomsField.js';
import { usePeriodLogActions } from './usePeriodLogActions.js';

function getFormValues({ date, flow = null, moods = [], symptoms = [], symptomsOnly = false, note }) {
  return { date, flow, moods, symptoms, symptomsOnly, note: note ?? '' };
}

/** Edits the log of `date`, or creates it. `screenProps` go to `LogEditorScreen`. */
export function PeriodLogEditor({ date, ...screenProps }) {
  const navigation = useNavigation();
  const store = useStore();
  const { saveLog } = usePeriodLogActions();
  const [storedLog] = useState(() => store.getRecord('periodLogs', date));
  const form = useForm({
    resolver: zodResolver(periodLogFormSchema),
    defaultValues: getFormValues(storedLog ?? { date }),
  });
  const { control } = form;
  const { errors } = form.formState;
  const { field: dateField } = useController({ control, name: 'date' });
  const { field: symptomsOnlyField } = useController({
    control,
    name: 'symptomsOnly',
    rules: { deps: 'flow' },
  });
  const { field: moodsField } = useController({ control, name: 'moods', rules: { deps: 'flow' } });

  return (
    <LogEditorScreen
      form={form}
      storedLogKey={storedLog && { collection: 'periodLogs', id: storedLog.id }}
      {...screenProps}
      onSave={(values) => saveLog(values, storedLog)}
    >
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={t('tracking.entry.date')}
          error={errors.date && t('tracking.entry.dateOutOfRange')}
        >
          <DateField label={t('tracking.entry.date')} value={dateField.value} onChange={dateField.onChange} />
        </ListRow>
        <SwitchRow
          icon="water-off-outline"
          title={t('tracking.period.symptomsOnly')}
          isOn={symptomsOnlyField.value}
          onChange={symptomsOnlyField.onChange}
        />
      </RowGroup>
      <FutureDateNotice date={dateField.value} />
      {!symptomsOnlyField.value && <FlowField control={control} flows={FLOWS} />}
      <Section title={t('tracking.period.mood')}>
        <MultiSelectChips
          options={MOODS}
          selectedOptions={moodsField.value}
          formatOption={formatMood}
          onChange={moodsField.onChange}
        />
      </Section>
      <SymptomsField
        control={control}
        error={symptomsOnlyField.value && errors.flow && t('tracking.period.symptomRequired')}
      />
      <NoteField control={control} name="note" />
      {!storedLog && (
        <RowGroup>
          <ListRow
            icon="calendar-range-outline"
            title={t('tracking.pastPeriod.add')}
            subtitle={t('tracking.pastPeriod.addHint')}
            onPress={() => navigation.replace('PastPeriod')}
          />
        </RowGroup>
      )}
    </LogEditorScreen>
  );
}
