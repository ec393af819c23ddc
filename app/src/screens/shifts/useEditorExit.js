import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard.js';

/**
 * Returns `submitAndExit(submit, calendarDate?)`, which closes the screen once `submit` resolves to
 * true, onto the month of `calendarDate` if given. `isSubmitting` stays true from then on.
 */
export function useEditorExit(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [exitDate, setExitDate] = useState(null);
  const closeScreen = useUnsavedChangesGuard(hasUnsavedChanges && !exitDate);

  useEffect(() => {
    if (exitDate) navigation.popTo('Tabs', { screen: 'Calendar', params: { date: exitDate } });
  }, [exitDate, navigation]);

  async function submitAndExit(submit, calendarDate) {
    setIsSubmitting(true);
    const isStored = await submit();
    if (!isStored) setIsSubmitting(false);
    else if (calendarDate) setExitDate(calendarDate);
    else closeScreen();
  }

  return { isSubmitting, submitAndExit };
}
