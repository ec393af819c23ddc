import { Footnote } from '../../components/Footnote.js';
import { t } from '../../i18n/index.js';
import { RecordCounts } from '../settings/RecordCounts.js';
import { SharedCalendarsNotice } from '../settings/SharedCalendarsNotice.js';
import { StepActions } from './StepActions.js';
import { StepScreen } from './StepScreen.js';

export function SignedOutDataStep({ flow }) {
  const { step, resolveSignedOutData } = flow;
  const { recordCounts, shares } = step.signedOutData;

  return (
    <StepScreen
      icon="calendar-import"
      title={t('account.signedOutData.title')}
      message={t('account.signedOutData.message', { email: step.response.user.email })}
      footer={
        <StepActions
          flow={flow}
          primaryAction={{
            label: t('account.signedOutData.add'),
            onPress: () => resolveSignedOutData({ shouldAddSignedOutData: true }),
          }}
          secondaryAction={{
            label: t('account.signedOutData.skip'),
            onPress: () => resolveSignedOutData({ shouldAddSignedOutData: false }),
          }}
        />
      }
    >
      <SharedCalendarsNotice title={t('account.signedOutData.sharedTitle')} shares={shares} />
      <RecordCounts recordCounts={recordCounts} />
      <Footnote icon="lock-outline">{t('account.signedOutData.footnote')}</Footnote>
    </StepScreen>
  );
}
