import { addMonthsToMonth, getMonth, MAX_DATE, MIN_DATE } from '@daymoon/domain';
import { selectionAsync } from 'expo-haptics';
import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Sheet } from '../../components/Sheet.js';
import { CONTROL_MAX_FONT_SCALE, PRESSED_OPACITY, RADIUS, SPACING } from '../../constants/tokens.js';
import { useClock } from '../../contexts/ClockContext.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const getYear = (date) => Number(date.slice(0, 4));

const OPTION_COUNT = 12;
const MIN_YEAR = getYear(MIN_DATE);
const MAX_YEAR = getYear(MAX_DATE);

function listMonthOptions(year) {
  return Array.from({ length: OPTION_COUNT }, (_, index) => {
    const value = addMonthsToMonth(`${year}-01`, index);
    return { value, text: formatDate(value, 'shortMonth'), label: formatDate(value, 'monthYear') };
  });
}

/** Lists the years around `year`. */
function listYearOptions(year) {
  const firstYear = Math.min(Math.max(year - 4, MIN_YEAR), MAX_YEAR - OPTION_COUNT + 1);
  return Array.from({ length: OPTION_COUNT }, (_, index) => {
    const value = firstYear + index;
    return { value, text: String(value), label: String(value) };
  });
}

/** `selectedValue` is filled, and `currentValue`, which contains today, is outlined. */
function OptionGrid({ options, selectedValue, currentValue, onSelect }) {
  const { colors } = useTheme();

  function selectValue(value) {
    selectionAsync();
    onSelect(value);
  }

  return (
    <View style={styles.options}>
      {options.map(({ value, text, label }) => {
        const isSelected = value === selectedValue;
        const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
        const borderColor = value === currentValue ? colors.primary : backgroundColor;
        return (
          <Pressable
            key={value}
            role="button"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => selectValue(value)}
            style={({ pressed }) => [
              styles.option,
              { backgroundColor, borderColor },
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="titleSmall"
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              style={isSelected && { color: colors.onPrimary }}
            >
              {text}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function MonthPicker({ month, onSelect }) {
  const { colors, fonts } = useTheme();
  const { today } = useClock();
  const [year, setYear] = useState(getYear(month));
  const [mode, setMode] = useState('months');
  const isChoosingYear = mode === 'years';
  const yearStep = isChoosingYear ? OPTION_COUNT : 1;

  function selectYear(selectedYear) {
    setYear(selectedYear);
    setMode('months');
  }

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label={t(`calendar.picker.${mode}.previous`)}
          disabled={year === MIN_YEAR}
          onPress={() => setYear(Math.max(year - yearStep, MIN_YEAR))}
        />
        <Button
          mode="text"
          icon={isChoosingYear ? 'menu-up' : 'menu-down'}
          textColor={colors.onSurface}
          accessibilityLabel={t('calendar.picker.chooseYear', { year })}
          contentStyle={styles.yearButton}
          labelStyle={fonts.titleLarge}
          onPress={() => setMode(isChoosingYear ? 'months' : 'years')}
        >
          {year}
        </Button>
        <IconButton
          icon="chevron-right"
          label={t(`calendar.picker.${mode}.next`)}
          disabled={year === MAX_YEAR}
          onPress={() => setYear(Math.min(year + yearStep, MAX_YEAR))}
        />
      </View>
      {isChoosingYear ? (
        <OptionGrid
          options={listYearOptions(year)}
          selectedValue={year}
          currentValue={getYear(today)}
          onSelect={selectYear}
        />
      ) : (
        <OptionGrid
          options={listMonthOptions(year)}
          selectedValue={month}
          currentValue={getMonth(today)}
          onSelect={onSelect}
        />
      )}
    </>
  );
}

export const MonthPickerSheet = memo(function MonthPickerSheet({ isVisible, month, onSelect, onClose }) {
  function selectMonth(selectedMonth) {
    onClose();
    onSelect(selectedMonth);
  }

  return (
    <Sheet isVisible={isVisible} title={t('calendar.picker.title')} onClose={onClose}>
      <MonthPicker month={month} onSelect={selectMonth} />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  yearButton: { flexDirection: 'row-reverse', minHeight: 48 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 2,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
