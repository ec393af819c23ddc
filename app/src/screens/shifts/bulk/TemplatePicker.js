import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { getTemplateAppearance } from '../../../components/workAppearance.js';
import {
  CONTROL_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  RADIUS,
  SPACING,
} from '../../../constants/tokens.js';
import { useRecordCreation } from '../../../hooks/useRecordCreation.js';
import { useTimeFormat } from '../../../hooks/useTimeFormat.js';
import { t } from '../../../i18n/index.js';

/** A scrolling row of template cards, followed by a button that creates one. */
export function TemplatePicker({ templates, selectedTemplate, onSelect }) {
  const { colors } = useTheme();
  const scrollViewRef = useRef(null);
  const openTemplateEditor = useRecordCreation('shiftTemplates');

  function selectNewTemplate(template) {
    onSelect(template);
    scrollViewRef.current.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {templates.map((template) => (
        <TemplateCard
          key={template.id}
          template={template}
          isSelected={template === selectedTemplate}
          onPress={() => onSelect(template)}
        />
      ))}
      <Pressable
        role="button"
        aria-label={t('shifts.template.new')}
        onPress={() => openTemplateEditor(selectNewTemplate)}
        style={({ pressed }) => [
          styles.createButton,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          pressed && styles.pressed,
        ]}
      >
        <Icon source="plus" size={22} color={colors.onSurface} />
      </Pressable>
    </ScrollView>
  );
}

function TemplateCard({ template, isSelected, onPress }) {
  const theme = useTheme();
  const { formatTime } = useTimeFormat();
  const { icon, backgroundColor, textColor } = getTemplateAppearance(theme, template);
  const times = `${formatTime(template.startTime)}–${formatTime(template.endTime)}`;
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE,
    style: { color: textColor },
  };

  return (
    <Pressable
      role="radio"
      aria-label={`${template.label}, ${times}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.selectionRing,
        { borderColor: isSelected ? theme.colors.primary : 'transparent' },
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.card, { backgroundColor }]}>
        <View style={styles.icons}>
          <Icon source={icon} size={18} color={textColor} />
          {isSelected && <Icon source="check-circle" size={16} color={textColor} />}
        </View>
        <Text variant="labelLarge" {...textProps}>
          {template.label}
        </Text>
        <Text variant="labelMedium" {...textProps}>
          {times}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
  pressed: { opacity: PRESSED_OPACITY },
  selectionRing: { flexGrow: 1, maxWidth: 184, padding: 2, borderWidth: 2, borderRadius: RADIUS.card },
  card: { minWidth: 92, padding: SPACING.sm, borderRadius: RADIUS.field },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 2 },
  createButton: {
    width: MIN_TOUCH_SIZE,
    margin: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
