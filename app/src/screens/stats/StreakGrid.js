import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Rect, Svg } from 'react-native-svg';

import { t } from '../../i18n/index.js';

const COLUMN_COUNT = 15;
const CELL_SIZE = 18;
const CELL_GAP = 4;
const CELL_STEP = CELL_SIZE + CELL_GAP;

/** One square for each item of `days`, `[{ date, hasEntry }]`, in reading order. */
export function StreakGrid({ days, color }) {
  const { colors } = useTheme();
  const width = COLUMN_COUNT * CELL_STEP - CELL_GAP;
  const height = Math.ceil(days.length / COLUMN_COUNT) * CELL_STEP - CELL_GAP;
  const dayCount = days.filter(({ hasEntry }) => hasEntry).length;

  return (
    <View
      accessible
      role="img"
      aria-label={t('stats.type.chart', { dayCount })}
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {days.map(({ date, hasEntry }, index) => (
          <Rect
            key={date}
            x={(index % COLUMN_COUNT) * CELL_STEP}
            y={Math.floor(index / COLUMN_COUNT) * CELL_STEP}
            width={CELL_SIZE}
            height={CELL_SIZE}
            rx={5}
            fill={hasEntry ? color : colors.outlineVariant}
          />
        ))}
      </Svg>
    </View>
  );
}
