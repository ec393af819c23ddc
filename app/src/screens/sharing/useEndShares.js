import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { respondToShares } from '../../services/sharing/shareRequests.js';
import { describeShareError } from './shareTexts.js';

/**
 * Returns `endShares(shares, { action, confirmation?, message? })`, where `action` is `revoke` or
 * `decline` and `confirmation` is `{ title, message, label }`. It resolves to true on success.
 */
export function useEndShares() {
  const services = useServices();
  const { showDialog, showSnackbar } = useFeedback();

  function requestConfirmation({ title, message, label }) {
    return showDialog({ title, message, actions: [{ label, value: true, isDestructive: true }] });
  }

  return async (shares, { action, confirmation, message }) => {
    if (confirmation && !(await requestConfirmation(confirmation))) return false;
    try {
      await respondToShares(services, shares, { action });
      if (message) showSnackbar({ message });
      return true;
    } catch (error) {
      showSnackbar({ message: describeShareError(error) });
      return false;
    }
  };
}
