import { addDaysToDate, getEarliestStartMs, isAfterLastEvent } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Avatar } from '../../../components/Avatar.js';
import { Button } from '../../../components/Button.js';
import { ListRow } from '../../../components/ListRow.js';
import { FONT_FAMILIES } from '../../../constants/tokens.js';
import { useClock, useNowMs } from '../../../contexts/ClockContext.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { t } from '../../../i18n/index.js';
import { useCommonFreeTime } from '../freeTime/useCommonFreeTime.js';

/** Describes today's next common slot. Returns `null` if there is none or it is not certain. */
function useFreeTodayText(owner) {
  const { today } = useClock();
  const { formatInterval } = useTimeFormat();
  const range = { startDate: today, endDate: addDaysToDate(today, 1) };
  const { schedule, freeSlots } = useCommonFreeTime(owner, range, getEarliestStartMs(useNowMs()));
  if (freeSlots.length === 0 || isAfterLastEvent(today, schedule)) return null;
  return t('sharing.owners.freeToday', { times: formatInterval(freeSlots[0]) });
}

export function OwnerRow({ owner, onShareBack }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const freeTodayText = useFreeTodayText(owner);
  const subtitle = freeTodayText ?? owner.shares.map(({ calendarName }) => calendarName).join(', ');

  return (
    <ListRow
      aria-label={`${owner.name}, ${subtitle}`}
      left={<Avatar name={owner.name} />}
      title={owner.name}
      subtitle={
        freeTodayText ? (
          <Text style={[styles.freeToday, { color: colors.onFreeTime }]}>{subtitle}</Text>
        ) : (
          subtitle
        )
      }
      accessory={onShareBack ? null : undefined}
      onPress={() => navigation.navigate('SharedCalendar', { ownerId: owner.id })}
    >
      {onShareBack && (
        <Button
          mode="text"
          accessibilityLabel={t('sharing.owners.shareBackLabel', { name: owner.name })}
          onPress={onShareBack}
        >
          {t('sharing.owners.shareBack')}
        </Button>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ freeToday: { fontFamily: FONT_FAMILIES.medium } });
