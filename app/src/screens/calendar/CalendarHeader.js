import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import {
  FONT_FAMILIES,
  GRID_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  SPACING,
} from '../../constants/tokens.js';
import { useIsNarrowScreen } from '../../hooks/useTextWidth.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { MonthPickerSheet } from './MonthPickerSheet.js';

function MonthTitle({ month, onPress }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();

  return (
    <Pressable
      role="button"
      aria-label={t('calendar.picker.open', { month: formatDate(month, 'monthYear') })}
      onPress={onPress}
      style={({ pressed }) => [styles.titleButton, pressed && styles.pressed]}
    >
      <Text
        variant="headlineMedium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={styles.title}
      >
        {formatDate(month, isNarrow ? 'shortMonth' : 'month')}{' '}
        <Text style={[styles.year, { color: colors.onSurfaceVariant }]}>{month.slice(0, 4)}</Text>
      </Text>
      <Icon source="menu-down" size={24} color={colors.onSurfaceVariant} />
    </Pressable>
  );
}

const HeaderActions = memo(function HeaderActions({ onPressToday }) {
  const navigation = useNavigation();
  return (
    <>
      <IconButton icon="magnify" label={t('calendar.search')} onPress={() => navigation.navigate('Search')} />
      <Button mode="contained-tonal" onPress={onPressToday}>
        {t('common.today')}
      </Button>
    </>
  );
});

export function CalendarHeader({ month, onChangeMonth, onPressToday }) {
  const [picker, setPicker] = useState({ isVisible: false, month });
  const closePicker = useCallback(() => setPicker((state) => ({ ...state, isVisible: false })), []);

  return (
    <View style={styles.header}>
      <MonthTitle month={month} onPress={() => setPicker({ isVisible: true, month })} />
      <HeaderActions onPressToday={onPressToday} />
      <MonthPickerSheet {...picker} onSelect={onChangeMonth} onClose={closePicker} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  titleButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  title: { flexShrink: 1 },
  year: { fontFamily: FONT_FAMILIES.regular },
});
