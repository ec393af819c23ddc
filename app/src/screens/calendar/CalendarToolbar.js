import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { useIsWorkEnabled } from './useIsWorkEnabled.js';

const VIEW_OPTIONS = ['month', 'week'].map((value) => ({ value, label: t(`calendar.views.${value}`) }));

export const CalendarToolbar = memo(function CalendarToolbar({ view, onChangeView, onAddShifts }) {
  const { colors } = useTheme();
  const isWorkEnabled = useIsWorkEnabled();

  return (
    <View style={styles.toolbar}>
      <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={onChangeView} style={styles.control} />
      {isWorkEnabled && (
        <Button
          mode="outlined"
          icon={({ size }) => <Icon source="calendar-multiselect" size={size} color={colors.primary} />}
          onPress={onAddShifts}
        >
          {t('calendar.addShifts')}
        </Button>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  control: { flexShrink: 1 },
});
