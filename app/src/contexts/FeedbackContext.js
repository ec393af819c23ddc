import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns:
 * - `showSnackbar({ message, action? })`, where `action` is `{ label, onPress }`.
 * - `setSnackbarOffset(points)`, the snackbar's distance from the bottom of the window.
 * - `showDialog({ title, message?, actions, cancelLabel? })`, where an action is
 *   `{ label, value, isDestructive? }`. It resolves to the chosen `value`, or `null` when cancelled.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
