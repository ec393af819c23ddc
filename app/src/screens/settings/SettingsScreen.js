import { Footnote } from '../../components/Footnote.js';
import { ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { RowGroup } from '../../components/Section.js';
import { t } from '../../i18n/index.js';
import { AccountCard } from '../account/AccountCard.js';
import { NotificationSettings } from '../notifications/NotificationSettings.js';
import { CalendarSettings, ThemeSettings } from './DisplaySettings.js';
import { ExportRow } from './ExportRow.js';
import { TrackingSettings } from './TrackingSettings.js';

export function SettingsScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.settings')} />}>
      <AccountCard />
      <TrackingSettings />
      <ThemeSettings />
      <NotificationSettings />
      <CalendarSettings />
      <RowGroup title={t('settings.data.title')}>
        <ExportRow />
        <ListRow
          icon="backup-restore"
          title={t('settings.restore.title')}
          subtitle={t('settings.restore.subtitle')}
          onPress={() => navigation.navigate('Restore')}
        />
        <ListRow
          icon="calendar-export-outline"
          title={t('settings.data.exportShifts')}
          subtitle={t('settings.data.exportShiftsSubtitle')}
          onPress={() => navigation.navigate('ExportShifts')}
        />
      </RowGroup>
      <Footnote icon="lock-outline">{t('settings.data.footnote')}</Footnote>
    </Screen>
  );
}
