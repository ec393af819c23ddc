import { useState } from 'react';

import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useShareNotificationOffer } from '../../../hooks/useShareNotificationOffer.js';
import { t } from '../../../i18n/index.js';
import { respondToShares } from '../../../services/sharing/shareRequests.js';
import { describeShareError } from '../shareTexts.js';

const CODE_FIELD_ERRORS = ['invite_code_required', 'invalid_invite_code'];

/** Accepts or declines all of `owner`'s pending shares. `pendingAction` names the request in flight. */
export function useInviteResponse(owner) {
  const services = useServices();
  const { showSnackbar } = useFeedback();
  const offerNotifications = useShareNotificationOffer();
  const [pendingAction, setPendingAction] = useState(null);
  const [codeError, setCodeError] = useState(null);

  /** Resolves to true if at least one share took the response. */
  async function sendResponse(response, successMessage) {
    if (pendingAction) return false;
    setPendingAction(response.action);
    setCodeError(null);
    try {
      const changedCount = await respondToShares(services, owner.shares, response);
      showSnackbar({ message: changedCount > 0 ? successMessage : t('sharing.inbox.withdrawn') });
      return changedCount > 0;
    } catch (error) {
      const message = describeShareError(error);
      if (CODE_FIELD_ERRORS.includes(error.code)) setCodeError(message);
      else showSnackbar({ message });
      return false;
    } finally {
      setPendingAction(null);
    }
  }

  async function acceptInvite(inviteCode) {
    const message = t('sharing.inbox.accepted', { name: owner.name });
    if (await sendResponse({ action: 'accept', inviteCode }, message)) await offerNotifications();
  }

  const declineInvite = () => sendResponse({ action: 'decline' }, t('sharing.inbox.declined'));

  return { pendingAction, codeError, acceptInvite, declineInvite };
}
