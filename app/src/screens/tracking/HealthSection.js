import {
  addDaysToDate,
  getPeriodDayNumber,
  getPoopLogTime,
  listPoopLogsInRange,
  PERIOD_TYPE_ID,
  POOP_TYPE_ID,
} from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button } from '../../components/Button.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/Section.js';
import { TypeTile } from '../../components/TypeTile.js';
import { useRecord, useRecords } from '../../contexts/StoreContext.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatPeriodLog, formatPoopLog } from './formatLogs.js';
import { useEnabledLogs } from './useEnabledLogs.js';
import { usePeriodMarks } from './usePeriodMarks.js';

/** The period and poop logs of `date`, for the types that are enabled. */
export function HealthSection({ date }) {
  const periodType = useRecord('eventTypes', PERIOD_TYPE_ID);
  const poopType = useRecord('eventTypes', POOP_TYPE_ID);
  const allPoopLogs = useEnabledLogs(POOP_TYPE_ID);
  const [firstPoopLog, ...laterPoopLogs] = useMemo(
    () => listPoopLogsInRange(allPoopLogs, { startDate: date, endDate: addDaysToDate(date, 1) }),
    [allPoopLogs, date],
  );
  if (!periodType?.enabled && !poopType?.enabled) return null;

  return (
    <RowGroup title={t('tracking.health.title')}>
      {periodType?.enabled && <PeriodRow eventType={periodType} date={date} />}
      {poopType?.enabled && (
        <PoopRow eventType={poopType} date={date} log={firstPoopLog}>
          <LogButton typeId={POOP_TYPE_ID} date={date} label={t('tracking.poop.log')} />
        </PoopRow>
      )}
      {laterPoopLogs.map((log) => (
        <PoopRow key={log.id} eventType={poopType} date={date} log={log} />
      ))}
    </RowGroup>
  );
}

function LogButton({ typeId, date, label }) {
  const navigation = useNavigation();
  return (
    <Button
      mode="contained-tonal"
      icon="plus"
      accessibilityLabel={label}
      onPress={() => navigation.navigate('EventEditor', { typeId, date })}
    >
      {t('tracking.health.log')}
    </Button>
  );
}

function PeriodRow({ eventType, date }) {
  const navigation = useNavigation();
  const periodLogs = useRecords('periodLogs');
  const log = useRecord('periodLogs', date);
  const dayNumber = useMemo(() => getPeriodDayNumber(periodLogs, date), [periodLogs, date]);
  const isPredicted =
    usePeriodMarks({ startDate: date, endDate: addDaysToDate(date, 1) }).get(date) === 'predicted';
  const rowProps = {
    left: <TypeTile eventType={eventType} />,
    title: joinDetails([eventType.name, dayNumber && t('tracking.period.dayNumber', { dayNumber })]),
  };

  if (log) {
    const openEditor = () => navigation.navigate('EventEditor', { typeId: PERIOD_TYPE_ID, date });
    return <ListRow {...rowProps} subtitle={formatPeriodLog(log)} onPress={openEditor} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t(isPredicted ? 'tracking.period.predicted' : 'tracking.health.notLogged')}
    >
      <LogButton typeId={PERIOD_TYPE_ID} date={date} label={t('tracking.period.log')} />
    </ListRow>
  );
}

/** `log` is `undefined` on a day without entries. */
function PoopRow({ eventType, date, log, children }) {
  const navigation = useNavigation();
  const { formatTime } = useTimeFormat();
  const openEditor = () =>
    navigation.navigate('EventEditor', { typeId: POOP_TYPE_ID, date, poopLogId: log.id });

  return (
    <ListRow
      left={<TypeTile eventType={eventType} />}
      title={eventType.name}
      subtitle={
        log
          ? joinDetails([formatTime(getPoopLogTime(log)), formatPoopLog(log)])
          : t('tracking.health.notLogged')
      }
      accessory={children ? null : undefined}
      onPress={log && openEditor}
    >
      {children}
    </ListRow>
  );
}
