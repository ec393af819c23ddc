import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';

import { SPACING } from '../constants/tokens.js';
import { FieldError } from './FieldError.js';
import { SecondaryText } from './SecondaryText.js';

/**
 * One row of a `RowGroup`. It starts with `icon` or any `left` element, and ends with `value` and
 * `accessory`, which defaults to a chevron when the row has `onPress`. `children` are controls of
 * their own; they stand outside the pressable area so that screen readers reach them.
 */
export function ListRow({
  icon,
  left,
  title,
  titleColor,
  subtitle,
  value,
  accessory,
  error,
  onPress,
  children,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const chevron = onPress && <Icon source="chevron-right" size={22} color={colors.onSurfaceVariant} />;

  const content = (
    <View style={[styles.content, children ? styles.contentBeforeControls : null]}>
      {left}
      {icon && <Icon source={icon} size={22} color={titleColor ?? colors.onSurfaceVariant} />}
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={2} style={titleColor && { color: titleColor }}>
          {title}
        </Text>
        {subtitle ? <SecondaryText numberOfLines={3}>{subtitle}</SecondaryText> : null}
      </View>
      {value ? (
        <SecondaryText variant="bodyMedium" numberOfLines={2} style={styles.value}>
          {value}
        </SecondaryText>
      ) : null}
      {accessory === undefined ? chevron : accessory}
    </View>
  );

  return (
    <View>
      <View style={styles.row}>
        {onPress ? (
          <TouchableRipple
            role="button"
            aria-label={[title, subtitle, value]
              .filter((text) => text && typeof text === 'string')
              .join(', ')}
            onPress={onPress}
            style={styles.main}
            {...pressableProps}
          >
            {content}
          </TouchableRipple>
        ) : (
          <View style={styles.main}>{content}</View>
        )}
        {children ? <View style={styles.controls}>{children}</View> : null}
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The controls wrap under the title when less than `flexBasis` is left for it.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 108 },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  contentBeforeControls: { paddingRight: SPACING.xs },
  texts: { flex: 1 },
  value: { maxWidth: '40%', textAlign: 'right' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  error: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
