import { NIGHT_END_TIME, NIGHT_START_TIME } from '@daymoon/domain';
import { View } from 'react-native';

import { CalendarTile } from '../../../components/CalendarTile.js';
import { ExpandableRows } from '../../../components/ExpandableRows.js';
import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/Section.js';
import { useRecord } from '../../../contexts/StoreContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

/** The hours of a week, month or year by kind, by calendar and by shift label. */
export function HoursTotals({ detail: { minutesByKind, totalsByCalendar, totalsByLabel } }) {
  const nightRange = useTimeFormat().formatTimeRange(NIGHT_START_TIME, NIGHT_END_TIME);
  const kinds = Object.keys(minutesByKind).filter((kind) => kind === 'standard' || minutesByKind[kind] > 0);

  return (
    <>
      <RowGroup title={t('pay.detail.byKind')}>
        {kinds.map((kind) => (
          <DurationRow
            key={kind}
            title={t(`pay.detail.kinds.${kind}`)}
            subtitle={t(`pay.detail.kindHints.${kind}`, { nightRange })}
            minutes={minutesByKind[kind]}
          />
        ))}
      </RowGroup>
      <ExpandableRows
        title={t('pay.detail.byCalendar')}
        items={totalsByCalendar}
        renderItem={(totals) => <CalendarTotalsRow key={totals.key} totals={totals} />}
      />
      <ExpandableRows
        title={t('pay.detail.byLabel')}
        items={totalsByLabel}
        renderItem={(totals) => (
          <TotalsRow key={totals.key ?? ''} title={totals.key ?? t('pay.detail.noLabel')} totals={totals} />
        )}
      />
    </>
  );
}

function CalendarTotalsRow({ totals }) {
  const calendar = useRecord('calendars', totals.key);
  return (
    <TotalsRow
      left={
        calendar ? (
          <CalendarTile calendarId={calendar.id} color={calendar.color} />
        ) : (
          <IconTile icon="calendar-remove" />
        )
      }
      title={calendar?.name ?? t('common.calendarField.deleted')}
      totals={totals}
    />
  );
}

function TotalsRow({ totals: { shiftCount, paidMinutes }, ...rowProps }) {
  return (
    <DurationRow subtitle={t('pay.shiftCount', { count: shiftCount })} minutes={paidMinutes} {...rowProps} />
  );
}

function DurationRow({ left, title, subtitle, minutes }) {
  const value = formatDuration(minutes);
  return (
    <View accessible role="group" aria-label={[title, subtitle, value].join(', ')}>
      <ListRow left={left} title={title} subtitle={subtitle} value={value} />
    </View>
  );
}
