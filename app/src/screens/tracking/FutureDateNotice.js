import { Notice } from '../../components/Notice.js';
import { useClock } from '../../contexts/ClockContext.js';
import { t } from '../../i18n/index.js';

export function FutureDateNotice({ date }) {
  const { today } = useClock();
  return date > today ? <Notice severity="info" message={t('tracking.entry.futureDate')} /> : null;
}
