import { getOccurrenceKey } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { ListRow } from '../../../components/ListRow.js';
import { OccurrenceTile } from '../../../components/OccurrenceTile.js';
import { RowGroup } from '../../../components/Section.js';
import { getShiftName } from '../../../components/workAppearance.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatDate, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { openOccurrence } from '../openOccurrence.js';
import { useOccurrenceDetails } from './useOccurrenceDetails.js';

const PAGE_SIZE = 20;

/** An event, or the continued part of a shift, as it falls on `date`. */
export function OccurrenceRow({ occurrence, date }) {
  const navigation = useNavigation();
  const { formatInstant, formatInterval } = useTimeFormat();
  const { firstDate, lastDate, allDayText, noteLine } = useOccurrenceDetails(occurrence, date);

  function describeTimes() {
    if (occurrence.event.allDay) return allDayText;
    if (firstDate < date) {
      const weekday = formatDate(firstDate, 'weekday');
      return t('calendar.day.continued', { weekday, time: formatInstant(occurrence.endMs) });
    }
    const times = formatInterval(occurrence);
    return lastDate > date ? t('calendar.day.untilNextDay', { times }) : times;
  }

  return (
    <ListRow
      left={<OccurrenceTile occurrence={occurrence} />}
      title={getShiftName(occurrence.event)}
      subtitle={joinDetails([describeTimes(), noteLine])}
      onPress={() => openOccurrence(navigation, occurrence)}
    />
  );
}

export function EventList({ occurrences, date }) {
  const { colors } = useTheme();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const nextPageSize = Math.min(PAGE_SIZE, occurrences.length - visibleCount);

  return (
    <RowGroup title={t('calendar.day.events')}>
      {occurrences.slice(0, visibleCount).map((occurrence) => (
        <OccurrenceRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} date={date} />
      ))}
      {nextPageSize > 0 && (
        <ListRow
          icon="chevron-down"
          title={t('calendar.day.showMore', { count: nextPageSize })}
          titleColor={colors.link}
          accessory={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
