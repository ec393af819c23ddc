import { Notice } from '../../components/Notice.js';
import { RowGroup } from '../../components/Section.js';
import { useSession } from '../../contexts/ServicesContext.js';
import { t } from '../../i18n/index.js';
import { ExportRow } from '../settings/ExportRow.js';
import { StepActions } from './StepActions.js';
import { StepScreen } from './StepScreen.js';

/** An account that lost its token may be deleted or locked, and its hidden data would then be unreachable. */
export function AccountSwitchStep({ flow }) {
  const { user } = useSession();

  return (
    <StepScreen
      icon="account-switch"
      title={t('account.accountSwitch.title')}
      message={t('account.accountSwitch.message', { email: user.email })}
      footer={
        <StepActions
          flow={flow}
          primaryAction={{ label: t('account.accountSwitch.confirm'), onPress: flow.confirmAccountSwitch }}
          secondaryAction={{ label: t('common.cancel'), onPress: flow.cancelAccountSwitch }}
        />
      }
    >
      <Notice message={t('account.accountSwitch.warning')} />
      <RowGroup>
        <ExportRow />
      </RowGroup>
    </StepScreen>
  );
}
