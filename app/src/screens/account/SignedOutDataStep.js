import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { SPACING } from '../../constants/tokens.js';
import { t } from '../../i18n/index.js';
import { Footnote } from '../settings/Footnote.js';
import { RecordCounts } from '../settings/RecordCounts.js';
import { SharedCalendarsNotice } from '../settings/SharedCalendarsNotice.js';
import { StepScreen } from './StepScreen.js';

export function SignedOutDataStep({ flow }) {
  const { step, isBusy, resolveSignedOutData } = flow;
  const { recordCounts, shares } = step.signedOutData;

  return (
    <StepScreen
      icon="calendar-import"
      title={t('account.signedOutData.title')}
      message={t('account.signedOutData.message', { email: step.response.user.email })}
      footer={
        <View style={styles.actions}>
          <Button disabled={isBusy} onPress={() => resolveSignedOutData({ shouldAddSignedOutData: true })}>
            {t('account.signedOutData.add')}
          </Button>
          <Button
            mode="text"
            disabled={isBusy}
            onPress={() => resolveSignedOutData({ shouldAddSignedOutData: false })}
          >
            {t('account.signedOutData.skip')}
          </Button>
        </View>
      }
    >
      <SharedCalendarsNotice title={t('account.signedOutData.sharedTitle')} shares={shares} />
      <RecordCounts recordCounts={recordCounts} />
      <Footnote>{t('account.signedOutData.footnote')}</Footnote>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs } });
