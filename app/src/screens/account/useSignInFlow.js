import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { t } from '../../i18n/index.js';
import { getErrorText } from './errorTexts.js';

/**
 * Runs a sign-in. `step.name` is `credentials`, then `recoveryCode` and `signedOutData` where they
 * apply. The session changes only after the last step, so nothing is uploaded before the user answers.
 */
export function useSignInFlow() {
  const { session } = useServices();
  const { showSnackbar } = useFeedback();
  const { isRunning, runTask } = useExclusiveTask();
  const [step, setStep] = useState({ name: 'credentials' });

  async function completeSignIn(response, options) {
    await session.signIn(response, options);
    showSnackbar({ message: t('account.signIn.success', { email: response.user.email }) });
  }

  async function checkSignedOutData(response) {
    const signedOutData = await session.findSignedOutData(response);
    if (signedOutData) setStep({ name: 'signedOutData', response, signedOutData });
    else await completeSignIn(response);
  }

  /** `requestSignIn` resolves to a sign-in response, or `null` when cancelled. The caller shows a failure. */
  function authenticate(requestSignIn) {
    Keyboard.dismiss();
    return runTask(async () => {
      const response = await requestSignIn();
      if (response?.recoveryCode) setStep({ name: 'recoveryCode', response });
      else if (response) await checkSignedOutData(response);
    });
  }

  function runStep(task) {
    return runTask(task).catch((error) => showSnackbar({ message: getErrorText(error) }));
  }

  return {
    step,
    isBusy: isRunning,
    authenticate,
    confirmRecoveryCode: () => runStep(() => checkSignedOutData(step.response)),
    resolveSignedOutData: (options) => runStep(() => completeSignIn(step.response, options)),
    continueWithoutAccount: () => runStep(session.continueWithoutAccount),
  };
}
