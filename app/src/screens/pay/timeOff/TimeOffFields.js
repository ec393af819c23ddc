import { hasValidTimeOffDates, TIME_OFF_KINDS } from '@daymoon/domain';

import { CalendarField } from '../../../components/CalendarField.js';
import { DateField } from '../../../components/DateTimeFields.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/Section.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { t } from '../../../i18n/index.js';

const KIND_OPTIONS = TIME_OFF_KINDS.map((kind) => ({ value: kind, label: t(`pay.timeOff.kinds.${kind}`) }));

/** The kind, the dates and the calendar. */
export function TimeOffFields({ timeOff, onChangeField }) {
  const { kind, firstDate, lastDate, calendarId } = timeOff;
  const errorKey = lastDate < firstDate ? 'pay.timeOff.lastDayTooEarly' : 'pay.timeOff.tooLong';

  function changeFirstDate(date) {
    onChangeField('firstDate', date);
    if (lastDate === firstDate || lastDate < date) onChangeField('lastDate', date);
  }

  return (
    <>
      <SegmentedControl
        options={KIND_OPTIONS}
        value={kind}
        onChange={(value) => onChangeField('kind', value)}
      />
      <RowGroup>
        <ListRow icon="ray-start-arrow" title={t('pay.timeOff.firstDay')}>
          <DateField label={t('pay.timeOff.firstDay')} value={firstDate} onChange={changeFirstDate} />
        </ListRow>
        <ListRow
          icon="ray-end"
          title={t('pay.timeOff.lastDay')}
          error={!hasValidTimeOffDates(timeOff) && t(errorKey)}
        >
          <DateField
            label={t('pay.timeOff.lastDay')}
            value={lastDate}
            onChange={(date) => onChangeField('lastDate', date)}
          />
        </ListRow>
        <CalendarField value={calendarId} onChange={(id) => onChangeField('calendarId', id)} />
      </RowGroup>
    </>
  );
}
