import { listReplacedOccurrences, MAX_BULK_DAYS } from '@daymoon/domain';

import { Button } from '../../../components/Button.js';
import { SummaryFooter } from '../../../components/SummaryFooter.js';
import { formatDuration, joinDetails } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

function describePreview({ selectedShifts, shifts, conflicts, paidMinutes }, resolution) {
  if (selectedShifts.length === 0) {
    return {
      title: t('shifts.bulk.noSelection'),
      subtitle: t('shifts.bulk.noSelectionHint', { count: MAX_BULK_DAYS }),
    };
  }
  if (shifts.length === 0) {
    return { title: t('shifts.bulk.allSkipped'), subtitle: t('shifts.bulk.allSkippedHint') };
  }
  const conflictText =
    resolution === 'skip'
      ? t('shifts.bulk.skippedCount', { count: conflicts.length })
      : t('shifts.bulk.replacedCount', { count: listReplacedOccurrences(conflicts).length });
  return {
    title: t('shifts.shiftCount', { count: shifts.length }),
    subtitle: joinDetails([
      t('shifts.paidDuration', { duration: formatDuration(paidMinutes) }),
      conflicts.length > 0 && conflictText,
    ]),
  };
}

/** The live count and hours of a batch, beside the button that saves it. */
export function BulkSummary({ preview, resolution, isSubmitting, onSubmit }) {
  return (
    <SummaryFooter {...describePreview(preview, resolution)}>
      <Button disabled={isSubmitting || preview.shifts.length === 0} onPress={onSubmit}>
        {t('shifts.addShifts')}
      </Button>
    </SummaryFooter>
  );
}
