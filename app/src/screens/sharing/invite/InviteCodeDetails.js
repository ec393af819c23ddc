import { useState } from 'react';
import { Share, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Button } from '../../../components/Button.js';
import { FieldError } from '../../../components/FieldError.js';
import { SecondaryText } from '../../../components/SecondaryText.js';
import { CONTROL_MAX_FONT_SCALE, RADIUS, SPACING } from '../../../constants/tokens.js';
import { t } from '../../../i18n/index.js';

export function InviteCodeDetails({ share, onDone }) {
  const { colors } = useTheme();
  const [errorMessage, setErrorMessage] = useState(null);
  const values = { name: share.ownerName, email: share.recipientEmail, code: share.inviteCode };

  async function openShareSheet() {
    setErrorMessage(null);
    try {
      await Share.share({ message: t('sharing.inviteCode.message', values) });
    } catch {
      setErrorMessage(t('sharing.inviteCode.failed'));
    }
  }

  return (
    <>
      <SecondaryText variant="bodyMedium">{t('sharing.inviteCode.explanation', values)}</SecondaryText>
      <View style={[styles.codeFrame, { backgroundColor: colors.primaryContainer }]}>
        <Text
          selectable
          variant="headlineLarge"
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          style={[styles.code, { color: colors.onPrimaryContainer }]}
        >
          {share.inviteCode}
        </Text>
      </View>
      <FieldError message={errorMessage} />
      <View style={styles.actions}>
        <Button icon="share-variant" onPress={openShareSheet}>
          {t('sharing.inviteCode.send')}
        </Button>
        <Button mode="text" onPress={onDone}>
          {t('common.done')}
        </Button>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  codeFrame: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl, borderRadius: RADIUS.card },
  code: { textAlign: 'center', letterSpacing: 3 },
  actions: { gap: SPACING.xs, marginTop: SPACING.xs },
});
