import { BRISTOL_TYPES, POOP_TYPE_ID } from '@daymoon/domain';
import { selectionAsync } from 'expo-haptics';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { FieldError } from '../../components/FieldError.js';
import { OptionRow } from '../../components/OptionRow.js';
import { RowGroup, Section } from '../../components/Section.js';
import { getTintColor } from '../../constants/colors.js';
import { CONTROL_MAX_FONT_SCALE, RADIUS, SPACING } from '../../constants/tokens.js';
import { useTypeColor } from '../../hooks/useTypeColor.js';
import { t } from '../../i18n/index.js';

export function BristolField({ control }) {
  const backgroundColor = getTintColor(useTheme(), useTypeColor(POOP_TYPE_ID));
  const { field, fieldState } = useController({ control, name: 'bristol' });

  function selectType(bristol) {
    selectionAsync();
    field.onChange(bristol);
  }

  // The error precedes the options, because their end is off screen on a small device.
  return (
    <Section title={t('tracking.poop.scale')}>
      <FieldError message={fieldState.error && t('tracking.poop.typeRequired')} style={styles.error} />
      <RowGroup>
        {BRISTOL_TYPES.map((bristol) => {
          const description = t(`tracking.poop.descriptions.${bristol}`);
          return (
            <OptionRow
              key={bristol}
              aria-label={`${t('tracking.poop.type', { bristol })}, ${description}`}
              title={description}
              left={
                <View style={[styles.number, { backgroundColor }]}>
                  <Text variant="labelLarge" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
                    {bristol}
                  </Text>
                </View>
              }
              isSelected={field.value === bristol}
              onPress={() => selectType(bristol)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  error: { marginHorizontal: SPACING.xs },
  number: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
