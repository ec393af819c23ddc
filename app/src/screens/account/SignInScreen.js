import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useSession } from '../../contexts/ServicesContext.js';
import { t } from '../../i18n/index.js';
import { AccountSwitchStep } from './AccountSwitchStep.js';
import { CredentialsStep } from './CredentialsStep.js';
import { RecoveryCodeStep } from './RecoveryCodeStep.js';
import { SignedOutDataStep } from './SignedOutDataStep.js';
import { useSignInFlow } from './useSignInFlow.js';

const COMPONENTS_BY_STEP_NAME = {
  credentials: CredentialsStep,
  recoveryCode: RecoveryCodeStep,
  accountSwitch: AccountSwitchStep,
  signedOutData: SignedOutDataStep,
};

export function SignInScreen({ navigation }) {
  const { api } = useSession();
  const { showDialog } = useFeedback();
  const flow = useSignInFlow();
  const Step = COMPONENTS_BY_STEP_NAME[flow.step.name];

  usePreventRemove((flow.isBusy || flow.step.name === 'recoveryCode') && !api, async ({ data }) => {
    // A response that arrives after the screen closes would lose its recovery code.
    if (flow.isBusy) return;
    const shouldLeave = await showDialog({
      title: t('account.recoveryCode.leaveTitle'),
      message: t('account.recoveryCode.leaveMessage'),
      actions: [{ label: t('account.recoveryCode.leave'), value: true, isDestructive: true }],
    });
    if (shouldLeave) navigation.dispatch(data.action);
  });

  // Signing in to the same account returns to the previous screen. Any other account resets the navigator.
  useEffect(() => {
    if (api) navigation.goBack();
  }, [api, navigation]);

  return <Step flow={flow} />;
}
