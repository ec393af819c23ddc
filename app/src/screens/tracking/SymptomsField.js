import {
  BUILT_IN_SYMPTOMS,
  CUSTOM_SYMPTOMS_PREFERENCE_ID,
  findMatchingSymptom,
  listSymptomOptions,
  parseCustomSymptoms,
  planCustomSymptomsSave,
} from '@daymoon/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip.js';
import { FieldError } from '../../components/FieldError.js';
import { Section } from '../../components/Section.js';
import { SPACING } from '../../constants/tokens.js';
import { useRecord } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { t } from '../../i18n/index.js';
import { CustomSymptomSheet } from './CustomSymptomSheet.js';
import { formatSymptom } from './formatLogs.js';
import { MultiSelectChips } from './MultiSelectChips.js';

/** `error` is a message about the whole log, shown unless the field has an error of its own. */
export function SymptomsField({ control, error }) {
  const commit = useCommit();
  const { field, fieldState } = useController({ control, name: 'symptoms', rules: { deps: 'flow' } });
  const customSymptoms = parseCustomSymptoms(useRecord('preferences', CUSTOM_SYMPTOMS_PREFERENCE_ID));
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function addSymptom(text) {
    setIsSheetVisible(false);
    const knownSymptom = findMatchingSymptom([...BUILT_IN_SYMPTOMS, ...customSymptoms], text);
    if (!knownSymptom) commit(() => planCustomSymptomsSave([...customSymptoms, text]));
    if (!findMatchingSymptom(field.value, text)) field.onChange([...field.value, knownSymptom ?? text]);
  }

  async function removeCustomSymptom(symptom) {
    const isSaved = await commit(() =>
      planCustomSymptomsSave(customSymptoms.filter((name) => name !== symptom)),
    );
    // The sheet would cover the error message.
    if (!isSaved) setIsSheetVisible(false);
  }

  return (
    <>
      <Section title={t('tracking.period.symptoms')}>
        <FieldError
          message={fieldState.error ? t('tracking.period.tooManySymptoms') : error}
          style={styles.error}
        />
        <MultiSelectChips
          options={listSymptomOptions(customSymptoms, field.value)}
          selectedOptions={field.value}
          formatOption={formatSymptom}
          onChange={field.onChange}
        >
          <Chip
            role="button"
            icon="plus"
            label={t('tracking.customSymptom.open')}
            onPress={() => setIsSheetVisible(true)}
          />
        </MultiSelectChips>
      </Section>
      <CustomSymptomSheet
        isVisible={isSheetVisible}
        customSymptoms={customSymptoms}
        onAdd={addSymptom}
        onRemove={removeCustomSymptom}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ error: { marginHorizontal: SPACING.xs } });
