import { getRotationPattern, isRotationEnded } from '@daymoon/domain';
import { View } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';

import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { formatShortDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { PatternGrid } from './PatternGrid.js';
import { useRotationTemplates } from './useRotationTemplates.js';

function describeSchedule(rotation, today) {
  const values = {
    count: rotation.shiftTemplateIds.length,
    firstDate: formatShortDate(rotation.firstDate, today),
    lastDate: rotation.lastDate && formatShortDate(rotation.lastDate, today),
  };
  if (isRotationEnded(rotation, today)) return t('shifts.rotation.schedule.ended', values);
  return t(rotation.lastDate ? 'shifts.rotation.schedule.bounded' : 'shifts.rotation.schedule.open', values);
}

export function RotationCard({ rotation, onPress }) {
  const { colors } = useTheme();
  const { today } = useClock();
  const templates = useRotationTemplates(rotation);
  const schedule = describeSchedule(rotation, today);

  return (
    <Card>
      <TouchableRipple role="button" aria-label={`${rotation.name}, ${schedule}`} onPress={onPress}>
        <View>
          <ListRow
            title={rotation.name}
            subtitle={schedule}
            accessory={<Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />}
          />
          {!isRotationEnded(rotation, today) && (
            <PatternGrid pattern={getRotationPattern(rotation.shiftTemplateIds, templates)} />
          )}
        </View>
      </TouchableRipple>
    </Card>
  );
}
