import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useObservable, useServices, useSession } from '../../contexts/ServicesContext.js';
import { t } from '../../i18n/index.js';
import { CredentialsForm } from './CredentialsForm.js';
import { SocialSignIn } from './SocialSignIn.js';
import { StepScreen } from './StepScreen.js';

const MODE_OPTIONS = ['signIn', 'register'].map((value) => ({ value, label: t(`account.modes.${value}`) }));

const DEFAULT_HEADING = { title: t('common.appName'), message: t('account.signIn.tagline') };
const RECOVERY_HEADING = {
  icon: 'lock-reset',
  title: t('account.recover.title'),
  message: t('account.recover.message'),
};
const EXPIRED_HEADING = {
  icon: 'account-lock',
  title: t('account.signIn.expiredTitle'),
  message: t('account.signIn.expiredMessage'),
};

function getHeading({ isRecovering, user }) {
  if (isRecovering) return RECOVERY_HEADING;
  return user ? EXPIRED_HEADING : DEFAULT_HEADING;
}

export function CredentialsStep({ flow }) {
  const { user, isFirstLaunch } = useSession();
  const { isOnline } = useObservable(useServices().adapters.networkStatus);
  const [mode, setMode] = useState('signIn');
  const isRecovering = mode === 'recover';

  return (
    <StepScreen
      header={!isFirstLaunch && <ScreenHeader exit={flow.isBusy ? undefined : 'close'} />}
      footer={
        isFirstLaunch &&
        mode === 'signIn' && (
          <Button mode="text" disabled={flow.isBusy} onPress={flow.continueWithoutAccount}>
            {t('account.signIn.continueWithoutAccount')}
          </Button>
        )
      }
      {...getHeading({ isRecovering, user })}
    >
      {!isOnline && <Notice icon="cloud-off-outline" message={t('account.signIn.offline')} />}
      {!isRecovering && <SegmentedControl options={MODE_OPTIONS} value={mode} onChange={setMode} />}
      <CredentialsForm mode={mode} flow={flow} />
      {mode === 'signIn' && (
        <Button mode="text" onPress={() => setMode('recover')}>
          {t('account.recover.open')}
        </Button>
      )}
      {isRecovering ? (
        <Button mode="text" onPress={() => setMode('signIn')}>
          {t('account.recover.close')}
        </Button>
      ) : (
        <SocialSignIn flow={flow} isOnline={isOnline} />
      )}
    </StepScreen>
  );
}
