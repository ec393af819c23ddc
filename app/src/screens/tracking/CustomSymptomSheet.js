import { createTextInputSchema, nameSchema } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { z } from 'zod';

import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { Sheet } from '../../components/Sheet.js';
import { FormTextField } from '../../components/TextField.js';
import { t } from '../../i18n/index.js';

const formSchema = z.object({ name: createTextInputSchema(nameSchema) });

/** Adds a symptom in the user's own words, and removes remembered ones. */
export function CustomSymptomSheet({ isVisible, customSymptoms, onAdd, onRemove, onClose }) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '' },
  });
  const submitSymptom = handleSubmit(({ name }) => onAdd(name));

  return (
    <Sheet
      isVisible={isVisible}
      title={t('tracking.customSymptom.title')}
      onClose={onClose}
      onHidden={() => reset()}
      footer={<Button onPress={submitSymptom}>{t('tracking.customSymptom.add')}</Button>}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('tracking.customSymptom.label')}
        errorText={t('tracking.customSymptom.invalid')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitSymptom}
      />
      {customSymptoms.length > 0 && (
        <View>
          {customSymptoms.map((name) => (
            <View key={name} style={styles.row}>
              <Text variant="bodyLarge" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <IconButton
                icon="trash-can-outline"
                label={t('tracking.customSymptom.remove', { name })}
                onPress={() => onRemove(name)}
              />
            </View>
          ))}
          <SecondaryText>{t('tracking.customSymptom.removeHint')}</SecondaryText>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
