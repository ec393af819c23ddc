import { useState } from 'react';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { OptionRow } from '../../components/OptionRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { RowGroup } from '../../components/Section.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useServices, useSession } from '../../contexts/ServicesContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { t } from '../../i18n/index.js';
import { deleteAccount } from '../../services/session/accountRequests.js';
import { ExportRow } from '../settings/ExportRow.js';
import { getErrorText } from './errorTexts.js';

const DATA_CHOICES = ['keep', 'erase'];

export function DeleteAccountScreen({ navigation }) {
  const services = useServices();
  const { user, api } = useSession();
  const { showDialog, showSnackbar } = useFeedback();
  const { isRunning, runTask } = useExclusiveTask();
  const [dataChoice, setDataChoice] = useState('keep');

  async function submitDeletion() {
    try {
      await deleteAccount(services, { shouldKeepData: dataChoice === 'keep' });
      showSnackbar({ message: t('account.deletion.success') });
    } catch (error) {
      showSnackbar({ message: getErrorText(error) });
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await showDialog({
      title: t('account.deletion.confirmTitle'),
      message: t(`account.deletion.${dataChoice}.confirmMessage`, { email: user.email }),
      actions: [{ label: t('common.delete'), value: true, isDestructive: true }],
    });
    if (isConfirmed) await runTask(submitDeletion);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('account.deletion.title')} exit="back" />}
      footer={
        <Button
          isDestructive
          loading={isRunning}
          disabled={isRunning}
          onPress={api ? confirmDeletion : () => navigation.navigate('SignIn')}
        >
          {t('account.deletion.submit')}
        </Button>
      }
    >
      <Notice
        severity="error"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warning')}
      />
      {user.providerId === 'apple' && (
        <Notice severity="info" icon="apple" message={t('account.deletion.appleNotice')} />
      )}
      <RowGroup title={t('account.deletion.exportTitle')}>
        <ExportRow />
      </RowGroup>
      <RowGroup title={t('account.deletion.dataTitle')}>
        {DATA_CHOICES.map((choice) => (
          <OptionRow
            key={choice}
            title={t(`account.deletion.${choice}.title`)}
            subtitle={t(`account.deletion.${choice}.subtitle`)}
            isSelected={choice === dataChoice}
            onPress={() => setDataChoice(choice)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
