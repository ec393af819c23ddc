import { addDaysToDate, getHabitDayEntries, planEventDeletion, planHabitCheckIn } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useTheme } from 'react-native-paper';

import { Chip, ChipGroup } from '../../components/Chip.js';
import { Section } from '../../components/Section.js';
import { getAccentColor } from '../../constants/colors.js';
import { useClock, useNowMs } from '../../contexts/ClockContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useRecords, useStore } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { useOccurrences } from '../../hooks/useOccurrences.js';
import { t } from '../../i18n/index.js';
import { listOccurrences } from '../../services/store/selectors.js';

/** An entry counts on its date in its own zone, which can be a day away in the device's zone. */
function getSearchRange(date) {
  return { startDate: addDaysToDate(date, -1), endDate: addDaysToDate(date, 2) };
}

/** The habit check-ins of `date`. */
export function HabitSection({ date }) {
  const navigation = useNavigation();
  const habits = useRecords('eventTypes').filter(({ isHabit, enabled }) => isHabit && enabled);
  const occurrences = useOccurrences(getSearchRange(date));

  return (
    <Section title={t('tracking.habits.title')}>
      <ChipGroup>
        {habits.map((habit) => (
          <HabitChip key={habit.id} habit={habit} date={date} occurrences={occurrences} />
        ))}
        <Chip
          role="button"
          icon="plus"
          label={t(habits.length === 0 ? 'tracking.habits.createFirst' : 'tracking.habits.create')}
          onPress={() => navigation.navigate('EventTypeEditor', { isHabit: true })}
        />
      </ChipGroup>
    </Section>
  );
}

function HabitChip({ habit, date, occurrences }) {
  const theme = useTheme();
  const navigation = useNavigation();
  const store = useStore();
  const commit = useCommit();
  const { showSnackbar } = useFeedback();
  const { timeZone } = useClock();
  const query = { habitId: habit.id, date, nowMs: useNowMs() };
  const { checkIns, startedOccurrence } = getHabitDayEntries(occurrences, query);
  const isDone = checkIns.length > 0 || startedOccurrence !== undefined;
  const { name } = habit;

  function planCheckIn(context) {
    // The second tap of a double tap can arrive before the first one is rendered.
    const storedOccurrences = listOccurrences(store, getSearchRange(date), timeZone);
    if (getHabitDayEntries(storedOccurrences, query).checkIns.length > 0) return [];
    const hasEventId = (id) => store.getRecord('events', id) !== undefined;
    return planHabitCheckIn(
      { habit, date, timeZone, calendars: store.getRecords('calendars'), hasEventId },
      context,
    );
  }

  function openStartedOccurrence() {
    navigation.navigate('EventEditor', { eventId: startedOccurrence.event.id, date: startedOccurrence.date });
  }

  function toggleCheckIn() {
    selectionAsync();
    if (checkIns.length > 0) {
      commit((context) => checkIns.flatMap((event) => planEventDeletion(event, context)), {
        message: t('tracking.habits.checkInRemoved', { name }),
        canUndo: true,
      });
    } else if (startedOccurrence) {
      showSnackbar({
        message: t('tracking.habits.doneByEvent', { name }),
        action: { label: t('tracking.habits.openEvent'), onPress: openStartedOccurrence },
      });
    } else {
      commit(planCheckIn, { message: t('tracking.habits.checkedIn', { name }) });
    }
  }

  return (
    <Chip
      role="checkbox"
      label={name}
      icon={isDone ? 'check-circle' : 'circle-outline'}
      iconColor={isDone ? undefined : theme.colors.onSurfaceVariant}
      color={getAccentColor(theme, habit.color)}
      isSelected={isDone}
      onPress={toggleCheckIn}
    />
  );
}
