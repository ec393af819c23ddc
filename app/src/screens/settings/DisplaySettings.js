import { getWeekday, getWeekRange, listDates } from '@daymoon/domain';

import { RowGroup, Section } from '../../components/Section.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SelectRow } from '../../components/SelectRow.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useSettings } from '../../contexts/StoreContext.js';
import { useUpdateSettings } from '../../hooks/useCommit.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const MONDAY = 1;

const THEME_OPTIONS = ['system', 'light', 'dark'].map((value) => ({
  value,
  label: t(`settings.theme.${value}`),
}));

export function ThemeSettings() {
  const updateSettings = useUpdateSettings();
  return (
    <Section title={t('settings.theme.title')}>
      <SegmentedControl
        options={THEME_OPTIONS}
        value={useSettings().theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Section>
  );
}

export function CalendarSettings() {
  const updateSettings = useUpdateSettings();
  const { startDate, endDate } = getWeekRange(useClock().today, MONDAY);
  const weekdayOptions = listDates(startDate, endDate).map((date) => ({
    value: getWeekday(date),
    title: formatDate(date, 'weekday'),
  }));

  return (
    <RowGroup title={t('settings.weekStart.section')}>
      <SelectRow
        icon="calendar-week-begin-outline"
        title={t('settings.weekStart.title')}
        options={[{ value: null, ...t('settings.weekStart.automatic') }, ...weekdayOptions]}
        value={useSettings().weekStart}
        onChange={(weekStart) => updateSettings({ weekStart })}
      />
    </RowGroup>
  );
}
