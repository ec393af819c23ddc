import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';

import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { t } from '../../i18n/index.js';
import {
  BackupError,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
} from '../../services/backup/backupFile.js';
import { RestorePreview } from './RestorePreview.js';

function FilePrompt({ errorCode, onChooseFile }) {
  const textKey = errorCode ? `settings.restore.errors.${errorCode}` : 'settings.restore.prompt';
  return (
    <EmptyState
      icon={errorCode ? 'file-alert-outline' : 'backup-restore'}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { maxMegabytes: MAX_BACKUP_MEGABYTES })}
      action={{
        label: t(errorCode ? 'settings.restore.chooseAnotherFile' : 'settings.restore.chooseFile'),
        icon: 'folder-open-outline',
        onPress: onChooseFile,
      }}
    />
  );
}

export function RestoreScreen() {
  const { fileGateway } = useServices().adapters;
  const { isRunning, runTask } = useExclusiveTask();
  const [{ backup, errorCode }, setReadResult] = useState({});

  async function readBackup() {
    try {
      const file = await fileGateway.pickFile({ maxBytes: MAX_BACKUP_BYTES });
      if (file) setReadResult({ backup: parseBackup(file) });
    } catch (error) {
      setReadResult({ errorCode: error instanceof BackupError ? error.code : 'unreadable' });
    }
  }

  const chooseFile = () => runTask(readBackup);
  const header = <ScreenHeader title={t('settings.restore.title')} exit="back" />;

  if (backup && !isRunning)
    return <RestorePreview header={header} backup={backup} onChooseFile={chooseFile} />;
  return (
    <Screen header={header}>
      {isRunning ? (
        <EmptyState illustration={<ActivityIndicator size="large" />} title={t('settings.restore.reading')} />
      ) : (
        <FilePrompt errorCode={errorCode} onChooseFile={chooseFile} />
      )}
    </Screen>
  );
}
