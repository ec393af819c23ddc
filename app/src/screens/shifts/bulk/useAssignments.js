import { MAX_BULK_DAYS, toggleAssignment } from '@daymoon/domain';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';

import { useClock } from '../../../contexts/ClockContext.js';
import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useRecordsById } from '../../../contexts/StoreContext.js';
import { formatShortDate } from '../../../i18n/format.js';
import { t } from '../../../i18n/index.js';

function describeRejection({ reason, assignment }, template, today) {
  if (reason === 'dayLimit') return t('shifts.bulk.dayLimit', { count: MAX_BULK_DAYS });
  return t('shifts.bulk.overlap', {
    label: template.label,
    otherLabel: assignment.template.label,
    date: formatShortDate(assignment.date, today),
  });
}

/** Holds the batch's `{ date, template }` assignments. They follow a template that a sync edits or deletes. */
export function useAssignments() {
  const { today, timeZone } = useClock();
  const { showSnackbar } = useFeedback();
  const templatesById = useRecordsById('shiftTemplates');
  const [selections, setSelections] = useState([]);
  const assignments = selections
    .map(({ date, template }) => ({ date, template: templatesById.get(template.id) }))
    .filter(({ template }) => template);

  function toggleDate(date, template) {
    const result = toggleAssignment(assignments, { date, template }, timeZone);
    if (result.rejection) {
      showSnackbar({ message: describeRejection(result.rejection, template, today) });
      return;
    }
    selectionAsync();
    setSelections(result.assignments);
  }

  return { assignments, toggleDate };
}
