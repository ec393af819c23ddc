import { PERIOD_TYPE_ID, WORK_TYPE_ID } from '@daymoon/domain';

import { TimeField } from '../../components/DateTimeFields.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup, Section } from '../../components/Section.js';
import { SelectRow } from '../../components/SelectRow.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useRecord, useSettings } from '../../contexts/StoreContext.js';
import { useUpdateSettings } from '../../hooks/useCommit.js';
import { useEnableNotifications } from '../../hooks/useEnableNotifications.js';
import { formatDuration } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { PermissionNotice } from './PermissionNotice.js';

const REMINDER_OPTIONS = [
  { value: null, title: t('notifications.shiftReminder.off') },
  ...[15, 30, 45, 60, 90, 120, 180, 720].map((minutes) => ({
    value: minutes,
    title: t('notifications.shiftReminder.before', { duration: formatDuration(minutes) }),
  })),
];

export function NotificationSettings() {
  const settings = useSettings();
  const isWorkEnabled = useRecord('eventTypes', WORK_TYPE_ID)?.enabled;
  const isPeriodEnabled = useRecord('eventTypes', PERIOD_TYPE_ID)?.enabled;
  const updateSettings = useUpdateSettings();
  const enableNotifications = useEnableNotifications();
  const hasEnabledSetting =
    settings.shareNotifications ||
    settings.quoteEnabled ||
    settings.cycleInsightEnabled ||
    settings.shiftReminderMinutes !== null;

  function changeSetting(name, value) {
    return value ? enableNotifications({ [name]: value }) : updateSettings({ [name]: value });
  }

  function getSwitchProps(name) {
    return { isOn: settings[name], onChange: (isOn) => changeSetting(name, isOn) };
  }

  return (
    <Section title={t('notifications.title')}>
      <PermissionNotice hasEnabledSetting={hasEnabledSetting} />
      <RowGroup>
        {isWorkEnabled && (
          <SelectRow
            icon="alarm"
            title={t('notifications.shiftReminder.setting')}
            options={REMINDER_OPTIONS}
            value={settings.shiftReminderMinutes}
            onChange={(minutes) => changeSetting('shiftReminderMinutes', minutes)}
          />
        )}
        <SwitchRow
          icon="account-multiple-outline"
          title={t('notifications.share.setting')}
          {...getSwitchProps('shareNotifications')}
        />
        <SwitchRow
          icon="format-quote-open"
          title={t('notifications.quote.setting')}
          {...getSwitchProps('quoteEnabled')}
        />
        {settings.quoteEnabled && (
          <ListRow icon="clock-outline" title={t('notifications.quote.time')}>
            <TimeField
              label={t('notifications.quote.time')}
              value={settings.quoteTime}
              onChange={(quoteTime) => updateSettings({ quoteTime })}
            />
          </ListRow>
        )}
        {isPeriodEnabled && (
          <SwitchRow
            icon="chart-donut"
            title={t('notifications.cycleInsight.setting')}
            {...getSwitchProps('cycleInsightEnabled')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
