import { isShift } from '@daymoon/domain';
import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { Button } from '../../components/Button.js';
import { SummaryFooter } from '../../components/SummaryFooter.js';
import { useRecord } from '../../contexts/StoreContext.js';
import { useExclusiveTask } from '../../hooks/useExclusiveTask.js';
import { useActiveOutgoingShares } from '../../hooks/useShares.js';
import { formatList, joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { yieldToEventLoop } from '../../services/roster/runInSlices.js';
import { CHANGE_STATUSES } from './StatusBadge.js';

/** Returns the footer's `title` and the `confirmation` to show after the import. */
function describePlan({ counts, changes }) {
  const count = counts.added + counts.changed + counts.removed;
  if (count === 0) {
    const title = t(changes.length > 0 ? 'roster.preview.notesOnly' : 'roster.preview.noChanges');
    return { title, confirmation: t('roster.preview.notesUpdated') };
  }
  if (count === counts.added) {
    const hasOnlyShifts = changes.every(
      ({ collection, record }) => collection !== 'events' || isShift(record),
    );
    const title = t(hasOnlyShifts ? 'roster.shiftCount' : 'roster.eventCount', { count });
    return { title, confirmation: t('roster.preview.imported', { summary: title }) };
  }
  const parts = CHANGE_STATUSES.filter((status) => counts[status] > 0).map((status) =>
    t(`roster.preview.counts.${status}`, { count: counts[status] }),
  );
  return {
    title: t('roster.preview.changeCount', { count }),
    confirmation: t('roster.preview.updated', { summary: formatList(parts) }),
  };
}

/** Stores the import, then opens the calendar at `month`. */
export function ImportFooter({ plan, target, month, onCommit }) {
  const navigation = useNavigation();
  const calendar = useRecord('calendars', target.calendarId);
  const shares = useActiveOutgoingShares().filter(({ calendarId }) => calendarId === target.calendarId);
  const { isRunning, runTask } = useExclusiveTask();
  const { title, confirmation } = describePlan(plan);

  async function saveImport() {
    await yieldToEventLoop();
    if (await onCommit(confirmation)) {
      notificationAsync(NotificationFeedbackType.Success);
      navigation.popTo('Tabs', { screen: 'Calendar', params: { date: `${month}-01` } });
    }
  }

  const audience = t('common.calendarField.audience', { count: shares.length });
  return (
    <SummaryFooter title={title} subtitle={joinDetails([calendar?.name, audience])}>
      {plan.changes.length > 0 ? (
        <Button loading={isRunning} disabled={isRunning} onPress={() => runTask(saveImport)}>
          {t('roster.preview.import')}
        </Button>
      ) : (
        <Button mode="contained-tonal" onPress={() => navigation.goBack()}>
          {t('common.done')}
        </Button>
      )}
    </SummaryFooter>
  );
}
