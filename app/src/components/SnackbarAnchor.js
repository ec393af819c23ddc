import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useFeedback } from '../contexts/FeedbackContext.js';

/** Keeps the snackbar `offset` points above the bottom of the window while its screen has the focus. */
export function SnackbarAnchor({ offset }) {
  const { setSnackbarOffset } = useFeedback();
  useFocusEffect(useCallback(() => setSnackbarOffset(offset), [setSnackbarOffset, offset]));
  return null;
}
