import {
  addDaysToDate,
  getChangeDate,
  getLaterDate,
  getMonth,
  getMonthRange,
  hasPatternChanged,
} from '@daymoon/domain';

import { DateField } from '../../../components/DateTimeFields.js';
import { IconButton } from '../../../components/IconButton.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/Section.js';
import { ValueButton } from '../../../components/ValueButton.js';
import { t } from '../../../i18n/index.js';

function getLastDateOfMonth(date) {
  return addDaysToDate(getMonthRange(getMonth(date)).endDate, -1);
}

/** `onChangeDate(name, date)` sets `firstDate`, `lastDate` or `fromDate`. */
export function RotationDateRows({ draft, lastDateError, onChangeDate }) {
  const { rotation, previousRotation, fromDate, today } = draft;
  const changeDate = getChangeDate(draft);
  const setLastDate = (date) => onChangeDate('lastDate', date);

  return (
    <RowGroup>
      <ListRow icon="ray-start-arrow" title={t('shifts.rotation.firstDate')}>
        <DateField
          label={t('shifts.rotation.firstDate')}
          value={rotation.firstDate}
          onChange={(date) => onChangeDate('firstDate', date)}
        />
      </ListRow>
      <ListRow icon="ray-end" title={t('shifts.rotation.ends')} error={lastDateError}>
        {rotation.lastDate ? (
          <>
            <IconButton
              icon="close-circle-outline"
              size={20}
              label={t('shifts.rotation.clearLastDate')}
              onPress={() => setLastDate(null)}
            />
            <DateField
              label={t('shifts.rotation.lastDate')}
              value={rotation.lastDate}
              onChange={setLastDate}
            />
          </>
        ) : (
          <ValueButton
            label={t('shifts.rotation.ends')}
            text={t('shifts.rotation.never')}
            onPress={() => setLastDate(getLastDateOfMonth(getLaterDate(changeDate, today)))}
          />
        )}
      </ListRow>
      {previousRotation && fromDate && hasPatternChanged(rotation, previousRotation) && (
        <ListRow
          icon="update"
          title={t('shifts.rotation.fromDate')}
          subtitle={t('shifts.rotation.fromDateHint')}
        >
          <DateField
            label={t('shifts.rotation.fromDate')}
            value={changeDate}
            onChange={(date) => onChangeDate('fromDate', date)}
          />
        </ListRow>
      )}
    </RowGroup>
  );
}
