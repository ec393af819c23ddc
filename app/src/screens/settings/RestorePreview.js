import { getZonedDate } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo } from 'react';

import { Button } from '../../components/Button.js';
import { Footnote } from '../../components/Footnote.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useClock } from '../../contexts/ClockContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useSession } from '../../contexts/ServicesContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { useActiveOutgoingShares, useHasLoadedShares } from '../../hooks/useShares.js';
import { formatCount, formatDate, formatList } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { countUserRecords, mergeRecords } from '../../services/backup/mergeRecords.js';
import { previewRestore } from '../../services/backup/previewRestore.js';
import { RecordCounts } from './RecordCounts.js';
import { SharedCalendarsNotice } from './SharedCalendarsNotice.js';

function listEffectTexts(preview) {
  return ['addedCount', 'updatedCount', 'deletedCount']
    .filter((name) => preview[name] > 0)
    .map((name) =>
      t(`settings.restore.effects.${name}`, { count: preview[name], countText: formatCount(preview[name]) }),
    );
}

function AffectedShares({ calendarIds }) {
  const { user } = useSession();
  const hasLoadedShares = useHasLoadedShares();
  const shares = useActiveOutgoingShares().filter(({ calendarId }) => calendarIds.has(calendarId));

  if (user && !hasLoadedShares && calendarIds.size > 0) {
    return <Notice icon="cloud-off-outline" message={t('settings.restore.sharesUnknown')} />;
  }
  return <SharedCalendarsNotice title={t('settings.restore.sharedTitle')} shares={shares} />;
}

/** Shows what `backup` holds and would change, and merges it on request. */
export function RestorePreview({ header, backup: { exportedAt, records, invalidCount }, onChooseFile }) {
  const navigation = useNavigation();
  const { store } = useSession();
  const { timeZone } = useClock();
  const { showSnackbar } = useFeedback();
  const { isRunning, runTask } = useExclusiveTask();
  const preview = useMemo(() => previewRestore(store, records), [store, records]);
  const effectTexts = listEffectTexts(preview);
  const hasEffect = effectTexts.length > 0;
  const date = formatDate(getZonedDate(Date.parse(exportedAt), timeZone), 'dayMonthYear');

  async function restoreBackup() {
    try {
      await mergeRecords(store, records);
    } catch {
      showSnackbar({ message: t('common.saveFailed') });
      return;
    }
    notificationAsync(NotificationFeedbackType.Success);
    showSnackbar({ message: t('settings.restore.success') });
    navigation.popTo('Tabs', { screen: 'Calendar' });
  }

  return (
    <Screen
      header={header}
      footer={
        hasEffect && (
          <Button loading={isRunning} disabled={isRunning} onPress={() => runTask(restoreBackup)}>
            {t('settings.restore.submit')}
          </Button>
        )
      }
    >
      {hasEffect ? (
        <Notice
          severity="info"
          icon="backup-restore"
          title={t('settings.restore.summary', { effects: formatList(effectTexts) })}
        />
      ) : (
        <Notice severity="info" icon="check-circle" {...t('settings.restore.upToDate')} />
      )}
      {invalidCount > 0 && <Notice message={t('settings.restore.invalidRecords', { count: invalidCount })} />}
      <AffectedShares calendarIds={preview.changedCalendarIds} />
      <RecordCounts
        title={t('settings.restore.contents', { date })}
        recordCounts={countUserRecords(records)}
      />
      <Footnote icon="information-outline">{t('settings.restore.footnote')}</Footnote>
      <Button mode="text" disabled={isRunning} onPress={onChooseFile}>
        {t('settings.restore.chooseAnotherFile')}
      </Button>
    </Screen>
  );
}
