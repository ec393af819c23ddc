import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { SummaryFooter } from '../../components/SummaryFooter.js';
import { SPACING } from '../../constants/tokens.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { t } from '../../i18n/index.js';
import { yieldToEventLoop } from '../../services/roster/runInSlices.js';

/** The frame of both exports. `summary` is the footer's `{ title, subtitle }`; `createFile` builds the file. */
export function ExportLayout({ formatSelector, description, summary, canExport, createFile, children }) {
  const { fileGateway } = useServices().adapters;
  const { isRunning, runTask } = useExclusiveTask();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareFile() {
    setHasFailed(false);
    try {
      await yieldToEventLoop();
      await fileGateway.shareFile(createFile());
    } catch {
      setHasFailed(true);
    }
  }

  const footer = (
    <>
      {hasFailed && <Notice severity="error" message={t('roster.export.failed')} style={styles.error} />}
      <SummaryFooter {...summary}>
        <Button
          icon="export-variant"
          loading={isRunning}
          disabled={!canExport || isRunning}
          onPress={() => runTask(shareFile)}
        >
          {t('roster.export.action')}
        </Button>
      </SummaryFooter>
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('roster.export.title')} exit="back" />} footer={footer}>
      {formatSelector}
      <SecondaryText variant="bodyMedium" style={styles.description}>
        {description}
      </SecondaryText>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { marginHorizontal: SPACING.xs },
  error: { marginBottom: SPACING.md },
});
