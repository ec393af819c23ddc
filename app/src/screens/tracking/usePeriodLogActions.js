import {
  hasPeriodFlow,
  listFlowGapDates,
  listPeriodRangeDates,
  planFlowFill,
  planPeriodLogSave,
} from '@daymoon/domain';

import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useStore } from '../../contexts/StoreContext.js';
import { useCommit } from '../../hooks/useCommit.js';
import { formatDate, formatList } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { formatPeriodLog } from './formatLogs.js';

function createMoveDialog(previousDate, date) {
  return {
    title: t('tracking.period.move.title'),
    message: t('tracking.period.move.message', {
      previousDate: formatDate(previousDate, 'dayMonth'),
      date: formatDate(date, 'dayMonth'),
    }),
    actions: [
      { label: t('tracking.period.move.confirm'), value: { movedFromDate: previousDate } },
      { label: t('tracking.period.move.copy'), value: { movedFromDate: null } },
    ],
  };
}

function createReplaceDialog(log) {
  return {
    title: t('tracking.period.replace.title', { date: formatDate(log.date, 'dayMonth') }),
    message: t('tracking.period.replace.message', { details: formatPeriodLog(log) }),
    actions: [{ label: t('tracking.period.replace.confirm'), value: true, isDestructive: true }],
  };
}

function createGapDialog(gapDates) {
  const dates = formatList(gapDates.map((date) => formatDate(date, 'shortDayMonth')));
  return {
    title: t('tracking.period.gap.title'),
    message: t('tracking.period.gap.message', { dates }),
    actions: [
      { label: t('tracking.period.gap.fill', { count: gapDates.length }), value: gapDates },
      { label: t('tracking.period.gap.keep'), value: [] },
    ],
  };
}

/** Returns `{ saveLog, saveRange }`. Each asks before it changes another day, and resolves to whether it saved. */
export function usePeriodLogActions() {
  const store = useStore();
  const commit = useCommit();
  const { showDialog } = useFeedback();
  const getLogsByDate = () => store.getSnapshot('periodLogs').getRecordsById();

  /** Resolves to `{ movedFromDate }`, or to `null` when cancelled. */
  async function confirmDate(date, storedLog) {
    if (storedLog?.date === date) return { movedFromDate: null };
    const replacedLog = getLogsByDate().get(date);
    if (replacedLog && !(await showDialog(createReplaceDialog(replacedLog)))) return null;
    return storedLog ? showDialog(createMoveDialog(storedLog.date, date)) : { movedFromDate: null };
  }

  /** Resolves to the dates to fill in, or to `null` when cancelled. */
  async function confirmGapDates(flowDates, movedFromDate) {
    const gapDates = listFlowGapDates({ flowDates, movedFromDate, logsByDate: getLogsByDate() });
    return gapDates.length > 0 ? showDialog(createGapDialog(gapDates)) : [];
  }

  async function saveLog(values, storedLog) {
    const dateChoice = await confirmDate(values.date, storedLog);
    if (!dateChoice) return false;
    const { movedFromDate } = dateChoice;
    const gapDates = await confirmGapDates(hasPeriodFlow(values) ? [values.date] : [], movedFromDate);
    if (!gapDates) return false;
    return commit(
      () => [
        ...planPeriodLogSave({ values, movedFromDate }),
        ...planFlowFill({ dates: gapDates, flow: values.flow, logsByDate: getLogsByDate() }),
      ],
      { message: t('tracking.entry.saved'), canUndo: true },
    );
  }

  async function saveRange({ range, flow }) {
    const rangeDates = listPeriodRangeDates(range);
    const gapDates = await confirmGapDates(rangeDates);
    if (!gapDates) return false;
    const dates = [...rangeDates, ...gapDates];
    return commit(() => planFlowFill({ dates, flow, logsByDate: getLogsByDate() }), {
      message: t('tracking.pastPeriod.saved', { count: dates.length }),
      canUndo: true,
    });
  }

  return { saveLog, saveRange };
}
