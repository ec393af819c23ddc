import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text, useTheme } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { RADIUS, SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { ImportStepLayout } from './ImportStepLayout.js';
import { RosterIllustration } from './RosterIllustration.js';

export function ProgressStep({ fileName, progress, onCancel }) {
  const { colors } = useTheme();
  const cancelButton = (
    <Button mode="outlined" onPress={onCancel}>
      {t('common.cancel')}
    </Button>
  );

  return (
    <ImportStepLayout footer={cancelButton}>
      <View style={styles.content}>
        <RosterIllustration />
        <Text variant="titleMedium" numberOfLines={2} style={styles.text}>
          {t('roster.import.reading', { fileName })}
        </Text>
        <View style={styles.track}>
          <ProgressBar
            aria-label={t('common.loading')}
            progress={progress}
            indeterminate={progress === 0}
            style={[styles.bar, { backgroundColor: colors.outline }]}
          />
        </View>
        <SecondaryText variant="bodyMedium" style={styles.text}>
          {t('roster.import.readingHint')}
        </SecondaryText>
      </View>
    </ImportStepLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  text: { textAlign: 'center' },
  track: { alignSelf: 'stretch', height: SPACING.sm, marginVertical: SPACING.lg },
  bar: { height: SPACING.sm, borderRadius: RADIUS.pill },
});
