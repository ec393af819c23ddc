import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { t } from '../../i18n/index.js';
import { getErrorText } from './errorTexts.js';

const FIRST_STEP = { name: 'credentials' };

/**
 * Runs a sign-in. `step.name` is `credentials`, then `recoveryCode`, `accountSwitch` and `signedOutData`
 * where they apply. The session changes only after the last step, so nothing is uploaded or hidden
 * before the user answers.
 */
export function useSignInFlow() {
  const { session } = useServices();
  const { showSnackbar } = useFeedback();
  const { isRunning, runTask } = useExclusiveTask();
  const [step, setStep] = useState(FIRST_STEP);
  const [progress, setProgress] = useState(null);

  async function completeSignIn(response, options) {
    await session.signIn(response, { ...options, onProgress: setProgress });
    showSnackbar({ message: t('account.signIn.success', { email: response.user.email }) });
  }

  async function checkSignedOutData(response) {
    const signedOutData = await session.findSignedOutData(response);
    if (signedOutData) setStep({ name: 'signedOutData', response, signedOutData });
    else await completeSignIn(response);
  }

  async function checkAccountSwitch(response) {
    const { user } = session.getState();
    if (user && user.id !== response.user.id) setStep({ name: 'accountSwitch', response });
    else await checkSignedOutData(response);
  }

  /** `requestSignIn` resolves to a sign-in response, or `null` when cancelled. The caller shows a failure. */
  function authenticate(requestSignIn) {
    Keyboard.dismiss();
    return runTask(async () => {
      const response = await requestSignIn();
      if (response?.recoveryCode) setStep({ name: 'recoveryCode', response });
      else if (response) await checkAccountSwitch(response);
    });
  }

  function runStep(task) {
    return runTask(task).catch((error) => showSnackbar({ message: getErrorText(error) }));
  }

  return {
    step,
    isBusy: isRunning,
    progress: isRunning ? progress : null,
    authenticate,
    confirmRecoveryCode: () => runStep(() => checkAccountSwitch(step.response)),
    confirmAccountSwitch: () => runStep(() => checkSignedOutData(step.response)),
    cancelAccountSwitch: () => setStep(FIRST_STEP),
    resolveSignedOutData: (options) => runStep(() => completeSignIn(step.response, options)),
    continueWithoutAccount: () => runStep(session.continueWithoutAccount),
  };
}
