import { getPaidMinutes, WORK_CALENDAR_ID } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { getShiftName, getWorkAppearance } from '../../../components/workAppearance.js';
import { blendColors } from '../../../constants/colors.js';
import { CONTROL_MAX_FONT_SCALE, PRESSED_OPACITY, RADIUS, SPACING } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecord, useRecordsById } from '../../../contexts/StoreContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { formatDate, formatDuration, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { openOccurrence } from '../openOccurrence.js';
import { useOccurrenceDetails } from './useOccurrenceDetails.js';

/** Returns the card's lines, from top to bottom. */
function useCardTexts(occurrence, date) {
  const { event } = occurrence;
  const { formatInterval } = useTimeFormat();
  const { firstDate, lastDate, allDayText, noteLine } = useOccurrenceDetails(occurrence, date);
  const calendar = useRecord('calendars', event.calendarId);
  const dateRange = [firstDate, lastDate]
    .map((rangeDate) => formatDate(rangeDate, 'shortDayMonth'))
    .join(' – ');

  const details = event.allDay
    ? [lastDate > firstDate && dateRange, !event.timeOffKind && t('calendar.day.noHours')]
    : [
        lastDate > date && t('calendar.day.endsOn', { weekday: formatDate(lastDate, 'weekday') }),
        t('calendar.day.paid', { duration: formatDuration(getPaidMinutes(occurrence)) }),
      ];
  return {
    name: getShiftName(event),
    headline: event.allDay ? allDayText : formatInterval(occurrence),
    details: joinDetails([...details, event.calendarId !== WORK_CALENDAR_ID && calendar?.name]),
    noteLine,
  };
}

/** The gradient moves away from the text colour, so the contrast of the badge colours still holds. */
function getCardColors({ dark, colors }, { backgroundColor, textColor }) {
  const isNightFill = textColor === colors.onNightShift;
  const hasLightText = isNightFill || (dark && textColor === colors.onFreeTime);
  return {
    gradient: hasLightText
      ? [backgroundColor, blendColors(colors.shadow, backgroundColor, 0.35)]
      : [blendColors(colors.onNightShift, backgroundColor, 0.3), backgroundColor],
    iconColor: isNightFill ? colors.moon : textColor,
  };
}

/** A shift or time off on `date`, in its badge's colours. */
export function ShiftCard({ occurrence, date }) {
  const navigation = useNavigation();
  const theme = useTheme();
  const { uses24HourClock } = useClock();
  const appearance = getWorkAppearance(theme, occurrence, useRecordsById('shiftTemplates'));
  const { gradient, iconColor } = getCardColors(theme, appearance);
  const { name, headline, details, noteLine } = useCardTexts(occurrence, date);
  const { icon, backgroundColor, textColor: color } = appearance;

  return (
    <Pressable
      role="button"
      aria-label={[name, headline, details, noteLine].filter(Boolean).join(', ')}
      onPress={() => openOccurrence(navigation, occurrence)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <LinearGradient colors={gradient} start={[0, 0]} end={[1, 1]} style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="titleSmall" numberOfLines={2} style={{ color }}>
              {name}
            </Text>
            <Text
              variant={uses24HourClock ? 'headlineLarge' : 'headlineSmall'}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              style={{ color }}
            >
              {headline}
            </Text>
          </View>
          <Icon source={icon} size={44} color={iconColor} />
        </View>
        {details ? (
          <Text variant="bodyMedium" style={{ color }}>
            {details}
          </Text>
        ) : null}
        {noteLine ? (
          <View style={[styles.row, styles.note, { borderColor: blendColors(color, backgroundColor, 0.2) }]}>
            <Icon source="lock-outline" size={16} color={color} />
            <Text variant="bodySmall" numberOfLines={1} style={[styles.texts, { color }]}>
              {noteLine}
            </Text>
          </View>
        ) : null}
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  card: { gap: 2, padding: SPACING.lg, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  note: { marginTop: 10, paddingTop: SPACING.md, borderTopWidth: 1 },
});
