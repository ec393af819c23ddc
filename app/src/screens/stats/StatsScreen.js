import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { t } from '../../i18n/index.js';

export function StatsScreen() {
  return <Screen header={<ScreenHeader title={t('common.tabs.stats')} />} />;
}
