import { getMonth } from '@daymoon/domain';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { ListRow } from '../../../components/ListRow.js';
import { RowGroup } from '../../../components/Section.js';
import { SPACING } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { formatList } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { FreeSlotRow } from '../freeTime/FreeSlotRow.js';

// The offset of a row's title: its padding, its tile and the gap after the tile.
const TITLE_INSET = 68;

function SuggestionRow({ suggestion, owners }) {
  const { colors } = useTheme();
  const missingNames = owners
    .filter(({ id }) => suggestion.missingOwnerIds.includes(id))
    .map(({ name }) => name);

  return (
    <View>
      <FreeSlotRow slot={suggestion} isTentative={suggestion.isTentative} />
      {missingNames.length > 0 && (
        <Text variant="labelMedium" style={[styles.missingNames, { color: colors.onWarning }]}>
          {t('sharing.findTime.without', { names: formatList(missingNames) })}
        </Text>
      )}
    </View>
  );
}

export function SuggestionList({ suggestions, owners, month }) {
  const isPastMonth = month < getMonth(useClock().today);
  const isPartial = suggestions[0]?.missingOwnerIds.length > 0;

  return (
    <RowGroup title={t(isPartial ? 'sharing.findTime.closestDays' : 'sharing.findTime.bestDays')}>
      {suggestions.length === 0 && (
        <ListRow
          icon="calendar-blank-outline"
          title={t(isPastMonth ? 'sharing.findTime.monthOver' : 'sharing.findTime.none')}
          subtitle={t(isPastMonth ? 'sharing.freeSlots.pastHint' : 'sharing.findTime.noneHint')}
        />
      )}
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.date} suggestion={suggestion} owners={owners} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  missingNames: {
    marginLeft: TITLE_INSET,
    marginRight: SPACING.lg,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.sm,
  },
});
