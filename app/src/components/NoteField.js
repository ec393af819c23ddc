import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, SPACING } from '../constants/tokens.js';
import { t } from '../i18n/index.js';
import { Card } from './Card.js';
import { FieldError } from './FieldError.js';
import { SecondaryText } from './SecondaryText.js';

/** The private note of a form, bound to a react-hook-form field. */
export function NoteField({ control, name }) {
  const { colors, fonts } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <Card style={styles.card}>
      <Icon source="lock-outline" size={22} color={colors.onSurfaceVariant} />
      <View style={styles.texts}>
        <TextInput
          ref={ref}
          multiline
          rows={value ? undefined : 1}
          aria-label={t('common.note.label')}
          placeholder={t('common.note.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          value={value}
          onChangeText={onChange}
          style={[fonts.bodyLarge, styles.input, { color: colors.onSurface }]}
        />
        {fieldState.error ? (
          <FieldError message={t('common.note.tooLong')} />
        ) : (
          <SecondaryText>{t('common.note.hint')}</SecondaryText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  texts: { flex: 1 },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 180,
    padding: 0,
    paddingTop: SPACING.lg,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
