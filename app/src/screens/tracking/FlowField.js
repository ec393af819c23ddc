import { PERIOD_TYPE_ID } from '@daymoon/domain';
import { selectionAsync } from 'expo-haptics';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { FieldError } from '../../components/FieldError.js';
import { Section } from '../../components/Section.js';
import { getTintColor } from '../../constants/colors.js';
import {
  FONT_FAMILIES,
  GRID_MAX_FONT_SCALE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from '../../constants/tokens.js';
import { useTypeColor } from '../../hooks/useTypeColor.js';
import { t } from '../../i18n/index.js';

const ICONS_BY_FLOW = {
  none: { source: 'water-off-outline', size: 22 },
  spotting: { source: 'circle', size: 8 },
  light: { source: 'water', size: 17 },
  medium: { source: 'water', size: 23 },
  heavy: { source: 'water', size: 30 },
};

/** Chooses one of `flows` for the form's `flow` field. */
export function FlowField({ control, flows }) {
  const { field, fieldState } = useController({ control, name: 'flow' });

  function selectFlow(flow) {
    selectionAsync();
    field.onChange(flow);
  }

  return (
    <Section title={t('tracking.period.flow')}>
      <View role="radiogroup" style={styles.options}>
        {flows.map((flow) => (
          <FlowOption
            key={flow}
            flow={flow}
            isSelected={field.value === flow}
            onPress={() => selectFlow(flow)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error && t('tracking.period.flowRequired')} style={styles.error} />
    </Section>
  );
}

function FlowOption({ flow, isSelected, onPress }) {
  const theme = useTheme();
  const color = useTypeColor(PERIOD_TYPE_ID);
  const label = t(`tracking.flows.${flow}`);
  const surfaceStyle = isSelected
    ? { backgroundColor: getTintColor(theme, color), borderColor: color }
    : { backgroundColor: theme.colors.surface, borderColor: theme.colors.outline };

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.option, surfaceStyle, pressed && styles.pressed]}
    >
      <View style={styles.icon}>
        <Icon {...ICONS_BY_FLOW[flow]} color={color} />
      </View>
      <Text
        variant="labelMedium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  pressed: { opacity: PRESSED_OPACITY },
  icon: { height: 32, justifyContent: 'center' },
  selectedLabel: { fontFamily: FONT_FAMILIES.semiBold },
  error: { marginHorizontal: SPACING.xs },
});
