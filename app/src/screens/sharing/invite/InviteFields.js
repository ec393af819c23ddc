import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SecondaryText } from '../../../components/SecondaryText.js';
import { Section } from '../../../components/Section.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { FormTextField } from '../../../components/TextField.js';
import { SPACING } from '../../../constants/tokens.js';
import { t } from '../../../i18n/index.js';
import { CalendarOptions } from './CalendarOptions.js';

const DETAIL_LEVEL_OPTIONS = ['full', 'busy'].map((value) => ({
  value,
  label: t(`sharing.detailLevels.${value}`),
}));

export function InviteFields({ control, isAddressFixed }) {
  const { value: detailLevel, onChange: setDetailLevel } = useController({
    control,
    name: 'detailLevel',
  }).field;

  return (
    <View style={styles.fields}>
      <FormTextField
        control={control}
        name="recipientEmail"
        icon="email-outline"
        label={t('sharing.invite.email')}
        editable={!isAddressFixed}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section title={t('sharing.invite.calendars')}>
        <CalendarOptions control={control} />
      </Section>
      <Section title={t('sharing.invite.detailLevel')}>
        <SegmentedControl options={DETAIL_LEVEL_OPTIONS} value={detailLevel} onChange={setDetailLevel} />
        <SecondaryText style={styles.hint}>{t(`sharing.invite.detailHints.${detailLevel}`)}</SecondaryText>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  hint: { marginHorizontal: SPACING.xs },
});
