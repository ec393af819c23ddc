import { getTemplatePaidMinutes, isNightTemplate } from '@daymoon/domain';
import { useWatch } from 'react-hook-form';

import { CalendarField } from '../../../components/CalendarField.js';
import { ColorPicker } from '../../../components/ColorPicker.js';
import { TimeField } from '../../../components/DateTimeFields.js';
import { InputRow } from '../../../components/InputRow.js';
import { ListRow } from '../../../components/ListRow.js';
import { OptionRow } from '../../../components/OptionRow.js';
import { RowGroup } from '../../../components/Section.js';
import { FormTextField } from '../../../components/TextField.js';
import { formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { TemplateTile } from './TemplateRow.js';

export function TemplateFields({ form: { control, setValue } }) {
  const values = useWatch({ control });
  const { startTime, endTime, color, calendarId } = values;
  const template = { ...values, breakMinutes: Number(values.breakMinutes) || 0 };
  const createSetter = (name) => (value) => setValue(name, value, { shouldDirty: true });
  const setColor = createSetter('color');

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label={t('shifts.template.label')}
        placeholder={t('shifts.template.labelPlaceholder')}
        errorText={t('shifts.template.labelError')}
        returnKeyType="done"
      />
      <RowGroup>
        <ListRow icon="ray-start-arrow" title={t('shifts.template.starts')}>
          <TimeField
            label={t('shifts.template.startTime')}
            value={startTime}
            onChange={createSetter('startTime')}
          />
        </ListRow>
        <ListRow
          icon="ray-end"
          title={t('shifts.template.ends')}
          subtitle={endTime <= startTime && t('shifts.template.nextDay')}
        >
          <TimeField
            label={t('shifts.template.endTime')}
            value={endTime}
            onChange={createSetter('endTime')}
          />
        </ListRow>
        <InputRow
          control={control}
          name="breakMinutes"
          icon="coffee-outline"
          title={t('shifts.template.break')}
          subtitle={t('shifts.paidDuration', { duration: formatDuration(getTemplatePaidMinutes(template)) })}
          unit={t('shifts.template.minutesUnit')}
          errorText={t('shifts.template.breakError')}
          placeholder="0"
          inputMode="numeric"
        />
        <CalendarField value={calendarId} onChange={createSetter('calendarId')} />
      </RowGroup>
      <RowGroup title={t('common.color')}>
        <OptionRow
          left={<TemplateTile template={{ ...template, color: null }} />}
          title={t('shifts.template.automaticColor')}
          subtitle={t(isNightTemplate(template) ? 'shifts.template.nightColor' : 'shifts.template.dayColor')}
          isSelected={color === null}
          onPress={() => setColor(null)}
        />
        <ColorPicker value={color} onChange={setColor} />
      </RowGroup>
    </>
  );
}
