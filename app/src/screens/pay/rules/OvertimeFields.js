import { useController } from 'react-hook-form';

import { DateField } from '../../../components/DateTimeFields.js';
import { InputRow } from '../../../components/InputRow.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/Section.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { t } from '../../../i18n/index.js';

const NUMBER_FIELDS = [
  { name: 'overtimeHours', inputMode: 'decimal' },
  { name: 'overtimeWindowDays', inputMode: 'numeric' },
  { name: 'overtimeMultiplier', inputMode: 'decimal' },
];

export function OvertimeFields({ control }) {
  const { value: hasOvertime, onChange: setHasOvertime } = useController({
    control,
    name: 'hasOvertime',
  }).field;
  const startDateField = useController({ control, name: 'overtimeWindowStartDate' }).field;
  const startDateLabel = t('pay.rules.overtimeWindowStartDate');

  return (
    <RowGroup title={t('pay.rules.overtime')}>
      <SwitchRow title={t('pay.rules.hasOvertime')} isOn={hasOvertime} onChange={setHasOvertime} />
      {hasOvertime &&
        NUMBER_FIELDS.map(({ name, inputMode }) => (
          <InputRow
            key={name}
            control={control}
            name={name}
            title={t(`pay.rules.${name}`)}
            unit={t(`pay.rules.units.${name}`)}
            errorText={t(`pay.rules.errors.${name}`)}
            inputMode={inputMode}
          />
        ))}
      {hasOvertime && (
        <ListRow title={startDateLabel}>
          <DateField label={startDateLabel} value={startDateField.value} onChange={startDateField.onChange} />
        </ListRow>
      )}
    </RowGroup>
  );
}
