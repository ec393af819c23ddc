import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { Footnote } from '../../components/Footnote.js';
import { Notice } from '../../components/Notice.js';
import { OptionRow } from '../../components/OptionRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { RowGroup } from '../../components/Section.js';
import { SPACING } from '../../constants/tokens.js';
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
    <Screen header={<ScreenHeader title={t('account.deletion.title')} exit="back" />}>
      <Notice
        severity="error"
        title={t('account.deletion.warningTitle')}
        message={t('account.deletion.warning')}
      />
      <RowGroup title={t('account.deletion.exportTitle')}>
        <ExportRow />
      </RowGroup>
      <Footnote icon="cellphone">{t('account.deletion.otherPhones')}</Footnote>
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
      <Button
        isDestructive
        loading={isRunning}
        disabled={isRunning}
        onPress={api ? confirmDeletion : () => navigation.navigate('SignIn')}
        style={styles.button}
      >
        {t('account.deletion.submit')}
      </Button>
      {user.providerId === 'apple' && <Footnote icon="apple">{t('account.deletion.appleNotice')}</Footnote>}
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.md } });
