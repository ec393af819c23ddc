import { getDurationMinutes } from '@daymoon/domain';
import { minutesInHour } from 'date-fns/constants';
import { Text, useTheme } from 'react-native-paper';

import { MiniDay } from '../../../components/MiniDay.js';
import { blendColors } from '../../../constants/colors.js';
import { GRID_MAX_FONT_SCALE } from '../../../constants/tokens.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { formatDuration } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';
import { Legend } from '../freeTime/Legend.js';

const SHADE_LEVELS = [
  { name: 'low', minHours: 0, opacity: 0.13 },
  { name: 'medium', minHours: 4, opacity: 0.28 },
  { name: 'high', minHours: 8, opacity: 0.45 },
];

function getShadeColor({ secondary, surface }, { opacity }) {
  return blendColors(secondary, surface, opacity);
}

export function AvailabilityLegend() {
  const { colors } = useTheme();
  const items = SHADE_LEVELS.map((level) => ({
    color: getShadeColor(colors, level),
    label: t(`sharing.findTime.levels.${level.name}`),
  }));
  return <Legend items={items} />;
}

function FreeDay({ slots, isTentative, ...dayProps }) {
  const { colors } = useTheme();
  const minutes = slots.reduce((sum, slot) => sum + getDurationMinutes(slot), 0);
  const hours = Math.floor(minutes / minutesInHour);
  const level = SHADE_LEVELS.findLast(({ minHours }) => hours >= minHours);
  const description = t('sharing.findTime.dayFree', { duration: formatDuration(minutes) });

  return (
    <MiniDay
      description={isTentative ? `${description}, ${t('sharing.freeSlots.tentative')}` : description}
      backgroundColor={isTentative ? colors.surfaceVariant : getShadeColor(colors, level)}
      {...dayProps}
    >
      <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {t(isTentative ? 'sharing.findTime.tentativeHours' : 'sharing.findTime.hours', {
          hours: hours || '½',
        })}
      </Text>
    </MiniDay>
  );
}

/** A day shaded by its common `slots`, which are `undefined` while the month is unknown. */
export function AvailabilityDay({ date, slots, isTentative, isSelected, onPress }) {
  const { colors } = useTheme();
  const { today } = useClock();
  if (!slots) return <MiniDay date={date} description={t('sharing.findTime.dayUnknown')} />;

  const dayProps = { date, isSelected, onPress, style: isSelected && { borderColor: colors.onSurface } };
  if (slots.length > 0) return <FreeDay slots={slots} isTentative={isTentative} {...dayProps} />;
  if (date < today) return <MiniDay date={date} textColor={colors.onSurfaceDisabled} />;
  return <MiniDay description={t('sharing.findTime.dayBusy')} {...dayProps} />;
}
