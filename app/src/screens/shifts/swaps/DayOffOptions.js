import { planOccurrenceDeletion } from '@daymoon/domain';

import { IconTile } from '../../../components/IconTile.js';
import { ListRow } from '../../../components/ListRow.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { t } from '../../../i18n/index.js';

/** `onSelect` receives the function that saves the choice. */
export function DayOffOptions({ occurrence, onSelect }) {
  const commit = useCommit();

  function removeShift() {
    commit((context) => planOccurrenceDeletion(occurrence, context), {
      message: t('shifts.swap.removed'),
      canUndo: true,
    });
  }

  return (
    <ListRow
      left={<IconTile icon="calendar-remove-outline" />}
      title={t('shifts.swap.remove')}
      subtitle={t('shifts.swap.removeHint')}
      accessory={null}
      onPress={() => onSelect(removeShift)}
    />
  );
}
