import { Button } from '../../components/Button.js';
import { FatalError } from '../../components/FatalError.js';
import { FeedbackProvider } from '../../components/FeedbackProvider.js';
import { t } from '../../i18n/index.js';
import { useBackupExport } from './useBackupExport.js';

function ExportButton() {
  const { isExporting, startExport } = useBackupExport();
  return (
    <Button
      mode="text"
      icon="export-variant"
      loading={isExporting}
      disabled={isExporting}
      onPress={startExport}
    >
      {t('settings.export.afterCrash')}
    </Button>
  );
}

/** The error boundary's fallback. It offers the export, because a repeating crash makes Settings unreachable. */
export function CrashScreen({ resetErrorBoundary }) {
  return (
    <FeedbackProvider>
      <FatalError reason="crashed" onRetry={resetErrorBoundary}>
        <ExportButton />
      </FatalError>
    </FeedbackProvider>
  );
}
