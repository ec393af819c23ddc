import { Share, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { t } from '../../i18n/index.js';
import { StepScreen } from './StepScreen.js';

export function RecoveryCodeStep({ flow }) {
  const { showSnackbar } = useFeedback();
  const { recoveryCode, user, isNewAccount } = flow.step.response;

  function shareCode() {
    const message = t('account.recoveryCode.shareText', { email: user.email, recoveryCode });
    Share.share({ message }).catch(() => showSnackbar({ message: t('account.recoveryCode.shareFailed') }));
  }

  return (
    <StepScreen
      icon="key-variant"
      title={t('account.recoveryCode.title')}
      message={t(isNewAccount ? 'account.recoveryCode.message' : 'account.recoveryCode.replacedMessage')}
      footer={
        <Button loading={flow.isBusy} disabled={flow.isBusy} onPress={flow.confirmRecoveryCode}>
          {t('account.recoveryCode.confirm')}
        </Button>
      }
    >
      <Card isPadded>
        <SecondaryText numberOfLines={1} style={styles.centeredText}>
          {user.email}
        </SecondaryText>
        <Text selectable variant="titleLarge" style={styles.centeredText}>
          {recoveryCode}
        </Text>
        <Button mode="contained-tonal" icon="export-variant" onPress={shareCode}>
          {t('account.recoveryCode.share')}
        </Button>
      </Card>
      <Notice message={t('account.recoveryCode.warning')} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ centeredText: { textAlign: 'center' } });
