import { getMonthRange } from '@daymoon/domain';
import { getDifferencesByDate, getPreviewMonth } from '@daymoon/domain/import';
import { useMemo, useState } from 'react';

import { EmptyState } from '../../components/EmptyState.js';
import { useClock } from '../../contexts/ClockContext.js';
import { t } from '../../i18n/index.js';
import { DifferenceRows } from './DifferenceRows.js';
import { AdjustedEntryRows, SkippedEntryRows } from './EntryRows.js';
import { ImportFooter } from './ImportFooter.js';
import { ImportStepLayout } from './ImportStepLayout.js';
import { PreviewMonth } from './PreviewMonth.js';
import { PreviewNotices } from './PreviewNotices.js';
import { TargetRows } from './TargetRows.js';
import { useImportPlan } from './useImportPlan.js';

export function PreviewStep({ roster, target, sourceRows, onChangeTarget, onChangeFile }) {
  const { today, timeZone } = useClock();
  const { plan, commitImport } = useImportPlan(roster, target);
  const firstMonth = useMemo(() => getPreviewMonth(plan, roster.events, today), [plan, roster, today]);
  const [{ month = firstMonth, selectedDate }, setView] = useState({});
  const differencesByDate = useMemo(
    () => getDifferencesByDate(plan, getMonthRange(month), timeZone),
    [plan, month, timeZone],
  );
  const affectsEarlierImport = !target.shouldReplace || plan.counts.changed + plan.counts.removed > 0;

  return (
    <ImportStepLayout
      footer={<ImportFooter plan={plan} target={target} month={firstMonth} onCommit={commitImport} />}
    >
      <PreviewNotices plan={plan} notices={roster.notices} />
      <TargetRows target={target} hasReplaceOption={affectsEarlierImport} onChange={onChangeTarget} />
      {plan.changes.length + plan.counts.unchanged > 0 ? (
        <PreviewMonth
          month={month}
          counts={plan.counts}
          differencesByDate={differencesByDate}
          selectedDate={selectedDate}
          onChangeMonth={(nextMonth) => setView({ month: nextMonth })}
          onSelectDate={(date) => setView({ month, selectedDate: date })}
        />
      ) : (
        <EmptyState
          icon="calendar-search"
          title={t('roster.preview.emptyTitle')}
          message={t('roster.preview.emptyMessage')}
          action={{
            icon: 'folder-open-outline',
            label: t('roster.import.chooseOtherFile'),
            onPress: onChangeFile,
          }}
        />
      )}
      <DifferenceRows month={month} differencesByDate={differencesByDate} selectedDate={selectedDate} />
      <SkippedEntryRows entries={plan.skippedEntries} />
      <AdjustedEntryRows notices={roster.notices} />
      {sourceRows}
    </ImportStepLayout>
  );
}
