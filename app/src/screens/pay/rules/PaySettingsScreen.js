import { useNavigation } from '@react-navigation/native';

import { AddRow } from '../../../components/AddRow.js';
import { CalendarTile } from '../../../components/CalendarTile.js';
import { Footnote } from '../../../components/Footnote.js';
import { ListRow } from '../../../components/ListRow.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { RowGroup } from '../../../components/Section.js';
import { useRecords } from '../../../contexts/StoreContext.js';
import { formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { formatMoney } from '../formatPay.js';

function describePayRules({ currency, hourlyRateMinorUnits, overtimeThresholdMinutes }) {
  const rateText = t('pay.settings.hourlyRate', { amount: formatMoney(hourlyRateMinorUnits, currency) });
  if (overtimeThresholdMinutes === null) return rateText;
  const duration = formatDuration(overtimeThresholdMinutes);
  return `${rateText}\n${t('pay.settings.overtime', { duration })}`;
}

export function PaySettingsScreen({ navigation }) {
  const calendars = useRecords('calendars');
  const paidCalendars = calendars.filter(({ payRules }) => payRules);
  const unpaidCalendars = calendars.filter(({ payRules }) => !payRules);

  return (
    <Screen header={<ScreenHeader title={t('pay.settings.title')} exit="back" />}>
      <RowGroup title={t('pay.settings.calendars')}>
        {[...paidCalendars, ...unpaidCalendars].map((calendar) => (
          <CalendarRow key={calendar.id} calendar={calendar} />
        ))}
        <AddRow
          title={t('pay.settings.addJob')}
          subtitle={t('pay.settings.addJobHint')}
          onPress={() => navigation.navigate('CalendarEditor')}
        />
      </RowGroup>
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
