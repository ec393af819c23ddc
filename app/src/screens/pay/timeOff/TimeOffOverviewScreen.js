import { getTimeOffSummary, getUnitRange, isDateInRange } from '@daymoon/domain';
import { useMemo, useState } from 'react';

import { EmptyState } from '../../../components/EmptyState.js';
import { ExpandableRows } from '../../../components/ExpandableRows.js';
import { ListRow } from '../../../components/ListRow.js';
import { OccurrenceTile } from '../../../components/OccurrenceTile.js';
import { Screen } from '../../../components/Screen.js';
import { ScreenHeader } from '../../../components/ScreenHeader.js';
import { RowGroup } from '../../../components/Section.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecords, useSettings } from '../../../contexts/StoreContext.js';
import { formatDate, formatDateRange, formatDuration, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { RangeNavigator } from '../RangeNavigator.js';
import { AllowanceRow } from './AllowanceRow.js';
import { VacationCard } from './VacationCard.js';

export function TimeOffOverviewScreen({ navigation }) {
  const events = useRecords('events');
  const allowanceDays = useSettings().timeOffAllowanceDays;
  const { today } = useClock();
  const [yearRange, setYearRange] = useState(() => getUnitRange('year', today));
  const summary = useMemo(
    () => getTimeOffSummary(events, { yearRange, today, allowanceDays }),
    [events, yearRange, today, allowanceDays],
  );
  const { entries, sickDays } = summary;
  const isPast = ({ range }) => range.endDate <= today;

  const newEntryDate = isDateInRange(today, yearRange) ? today : yearRange.startDate;
  const addAction = {
    label: t('pay.timeOff.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('TimeOffEditor', { date: newEntryDate }),
  };

  function renderEntry(entry) {
    const { event, date } = entry.occurrence;
    const openEditor = () => navigation.navigate('TimeOffEditor', { eventId: event.id, date });
    return <EntryRow key={`${event.id}:${date}`} entry={entry} onPress={openEditor} />;
  }

  return (
    <Screen
      header={<ScreenHeader title={t('pay.timeOff.title')} exit="back" />}
      addAction={entries.length > 0 && addAction}
    >
      <RangeNavigator
        unit="year"
        range={yearRange}
        onChangeDate={(date) => setYearRange(getUnitRange('year', date))}
      />
      {(entries.length > 0 || allowanceDays !== null) && <VacationCard summary={summary} />}
      <RowGroup>
        <AllowanceRow allowanceDays={allowanceDays} />
        {entries.length > 0 && (
          <ListRow
            icon="medical-bag"
            title={t('pay.overview.sickDays')}
            value={t('common.dayCount', { count: sickDays })}
          />
        )}
      </RowGroup>
      <ExpandableRows
        title={t('pay.overview.upcoming')}
        items={entries.filter((entry) => !isPast(entry))}
        renderItem={renderEntry}
      />
      <ExpandableRows
        title={t('pay.overview.past')}
        items={entries.filter(isPast).reverse()}
        renderItem={renderEntry}
      />
      {entries.length === 0 && (
        <EmptyState
          icon="beach"
          title={t('pay.overview.emptyTitle', { year: formatDate(yearRange.startDate, 'year') })}
          message={t('pay.overview.emptyMessage')}
          action={addAction}
        />
      )}
    </Screen>
  );
}

function EntryRow({ entry: { occurrence, kind, range, countedDates, paidMinutes }, onPress }) {
  const { today } = useClock();
  const details = [
    t(`pay.timeOff.kinds.${kind}`),
    t('common.dayCount', { count: countedDates.length }),
    paidMinutes > 0 && t('pay.overview.paidDuration', { duration: formatDuration(paidMinutes) }),
  ];
  return (
    <ListRow
      left={<OccurrenceTile occurrence={occurrence} />}
      title={formatDateRange(range, today)}
      subtitle={joinDetails(details)}
      onPress={onPress}
    />
  );
}
