import { StackActions } from '@react-navigation/native';

import { useEditorCompletion } from '../../hooks/useEditorCompletion.js';

/**
 * Returns `submitAndExit(submit, calendarDate?)`, which closes the screen once `submit` resolves to
 * true, onto the month of `calendarDate` if given. `isSubmitting` stays true from then on.
 */
export function useEditorExit(hasUnsavedChanges) {
  const { isFinishing, finishEditing } = useEditorCompletion(hasUnsavedChanges);

  function submitAndExit(submit, date) {
    const showCalendar = StackActions.popTo('Tabs', { screen: 'Calendar', params: { date } });
    return finishEditing(submit, date ? showCalendar : undefined);
  }

  return { isSubmitting: isFinishing, submitAndExit };
}
