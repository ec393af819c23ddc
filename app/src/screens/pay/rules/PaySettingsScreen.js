import { isShift, WORK_CALENDAR_ID } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';

import { AddRow } from '../../../components/AddRow.js';
import { CalendarTile } from '../../../components/CalendarTile.js';
import { ExpandableRows } from '../../../components/ExpandableRows.js';
import { Footnote } from '../../../components/Footnote.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { RowGroup } from '../../../components/Section.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { formatMoney } from '../formatPay.js';

function describePayRules({ currency, hourlyRateMinorUnits, overtimeThresholdMinutes, overtimeWindowDays }) {
  const rateText = t('pay.settings.hourlyRate', { amount: formatMoney(hourlyRateMinorUnits, currency) });
  if (overtimeThresholdMinutes === null) return rateText;
  const duration = formatDuration(overtimeThresholdMinutes);
  return `${rateText}\n${t('pay.settings.overtime', { duration, dayCount: overtimeWindowDays })}`;
}

export function PaySettingsScreen({ navigation }) {
  const calendars = useRecords('calendars');
  const shiftCalendarIds = new Set(
    useRecords('events')
      .filter(isShift)
      .map(({ calendarId }) => calendarId),
  );
  const isJob = ({ id, payRules }) =>
    Boolean(payRules) || id === WORK_CALENDAR_ID || shiftCalendarIds.has(id);
  const renderCalendar = (calendar) => <CalendarRow key={calendar.id} calendar={calendar} />;

  return (
    <Screen header={<ScreenHeader title={t('pay.settings.title')} exit="back" />}>
      <RowGroup title={t('pay.settings.jobs')}>
        {calendars.filter(isJob).map(renderCalendar)}
        <AddRow
          title={t('pay.settings.addJob')}
          subtitle={t('pay.settings.addJobHint')}
          onPress={() => navigation.navigate('CalendarEditor')}
        />
      </RowGroup>
      <ExpandableRows
        title={t('pay.settings.otherCalendars')}
        items={calendars.filter((calendar) => !isJob(calendar)).reverse()}
        renderItem={renderCalendar}
      />
      <Footnote icon="lock-outline">{t('pay.settings.privacy')}</Footnote>
    </Screen>
  );
}

function CalendarRow({ calendar: { id, name, color, payRules } }) {
  const navigation = useNavigation();
  return (
    <ListRow
      left={<CalendarTile calendarId={id} color={color} />}
      title={name}
      subtitle={payRules ? describePayRules(payRules) : t('pay.settings.noPay')}
      onPress={() => navigation.navigate('PayRulesEditor', { calendarId: id })}
    />
  );
}
