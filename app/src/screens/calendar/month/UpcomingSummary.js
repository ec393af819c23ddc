import {
  addDaysToDate,
  findUpcomingOccurrence,
  getCountdown,
  getWeekPaidMinutes,
  getWeekRange,
  getZonedDate,
} from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { IconTile } from '../../../components/IconTile.js';
import { SecondaryText } from '../../../components/SecondaryText.js';
import { GRID_MAX_FONT_SCALE, SPACING } from '../../../constants/tokens.js';
import { useClock, useNowMs } from '../../../contexts/ClockContext.js';
import { useOccurrences } from '../../../hooks/useOccurrences.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatDate, formatDuration, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { OccurrenceTile } from '../OccurrenceTile.js';
import { useIsNarrowScreen } from '../useTextWidth.js';
import { getShiftName } from '../workAppearance.js';

const LOOKAHEAD_DAYS = 62;

function formatCountdown({ status, minutes, dayCount }, today) {
  if (status !== 'later') return t(`calendar.upcoming.${status}`, { duration: formatDuration(minutes) });
  const date = formatDate(addDaysToDate(today, dayCount), dayCount < 7 ? 'weekday' : 'shortDayMonth');
  return t('calendar.upcoming.later', { count: dayCount, date });
}

/** A long `name` is truncated, so that `countdown` stays visible. */
function SummaryButton({ tile, name, countdown, details, date }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  // A line may break between details, but not inside one.
  const detailsText = joinDetails(details.map((detail) => detail.replaceAll(' ', '\u00A0')));

  return (
    <TouchableRipple
      role="button"
      aria-label={[countdown ? `${name} ${countdown}` : name, ...details].join(', ')}
      onPress={() => navigation.navigate('DayDetail', { date })}
      style={styles.button}
    >
      <View style={styles.content}>
        {!isNarrow && tile}
        <View style={styles.texts}>
          <View style={styles.title}>
            <Text
              variant="titleSmall"
              numberOfLines={1}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              style={styles.name}
            >
              {name}
            </Text>
            <Text variant="titleSmall" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE} style={styles.countdown}>
              {countdown}
            </Text>
          </View>
          <SecondaryText numberOfLines={2} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {detailsText}
          </SecondaryText>
        </View>
      </View>
    </TouchableRipple>
  );
}

/** The current or next shift and this week's hours. Without shifts it shows the next event. */
export const UpcomingSummary = memo(function UpcomingSummary() {
  const nowMs = useNowMs();
  const { today, timeZone, weekStart } = useClock();
  const { formatInterval } = useTimeFormat();
  const occurrences = useOccurrences({
    startDate: getWeekRange(today, weekStart).startDate,
    endDate: addDaysToDate(today, LOOKAHEAD_DAYS),
  });
  const occurrence = findUpcomingOccurrence(occurrences, nowMs);
  const weekMinutes = getWeekPaidMinutes(occurrences, { today, weekStart, timeZone });
  const weekHours =
    weekMinutes > 0 && t('calendar.upcoming.weekHours', { duration: formatDuration(weekMinutes) });

  if (!occurrence) {
    return (
      <SummaryButton
        tile={<IconTile icon="calendar-check" />}
        name={t('calendar.upcoming.none')}
        details={[weekHours || t('calendar.upcoming.noneHint')]}
        date={today}
      />
    );
  }

  const { event, startMs } = occurrence;
  return (
    <SummaryButton
      tile={<OccurrenceTile occurrence={occurrence} />}
      name={getShiftName(event)}
      countdown={formatCountdown(getCountdown(occurrence, { nowMs, timeZone }), today)}
      details={[event.allDay ? t('calendar.allDay') : formatInterval(occurrence), weekHours].filter(Boolean)}
      date={getZonedDate(event.allDay ? Math.max(startMs, nowMs) : startMs, timeZone)}
    />
  );
});

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  title: { flexDirection: 'row', gap: SPACING.xs },
  name: { flexShrink: 1 },
  countdown: { flexShrink: 0 },
});
