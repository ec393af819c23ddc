import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { t } from '../../i18n/index.js';

export function ShiftsScreen() {
  return <Screen header={<ScreenHeader title={t('common.tabs.shifts')} />} />;
}
