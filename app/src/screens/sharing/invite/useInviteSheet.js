import { emailSchema, WORK_CALENDAR_ID } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useFeedback } from '../../../contexts/FeedbackContext.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useRecordsById } from '../../../contexts/StoreContext.js';
import { useShareNotificationOffer } from '../../../hooks/useShareNotificationOffer.js';
import { useActiveOutgoingShares } from '../../../hooks/useShares.js';
import { t } from '../../../i18n/index.js';
import { sendInvite } from '../../../services/sharing/shareRequests.js';
import { describeShareError, formatCalendarNames } from '../shareTexts.js';

const FIELDS_BY_ERROR_CODE = { self_invite: 'recipientEmail', already_shared: 'recipientEmail' };

/** `recipient` fixes the address when sharing back. `codeShare` replaces the form with its invite code. */
const INITIAL_STATE = { isVisible: false, recipient: null, codeShare: null, hasInvited: false };

/** A selected calendar can be deleted on another device while the sheet is open. */
function createInviteSchema(calendarsById) {
  return z.object({
    recipientEmail: emailSchema,
    calendarIds: z
      .array(z.string())
      .overwrite((ids) => ids.filter((id) => calendarsById.has(id)))
      .min(1, t('sharing.invite.noCalendar')),
    detailLevel: z.enum(['full', 'busy']),
  });
}

/** Returns `openInvite({ calendarId?, recipient? })`, `openInviteCode(share)` and the props of `InviteSheet`. */
export function useInviteSheet() {
  const services = useServices();
  const { showSnackbar } = useFeedback();
  const offerNotifications = useShareNotificationOffer();
  const activeShares = useActiveOutgoingShares();
  const schema = createInviteSchema(useRecordsById('calendars'));
  const { control, getValues, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(schema, { error: () => t('sharing.invite.invalidEmail') }),
    defaultValues: { recipientEmail: '', calendarIds: [], detailLevel: 'full' },
  });
  const [state, setState] = useState(INITIAL_STATE);

  function openInvite({ calendarId = WORK_CALENDAR_ID, recipient = null } = {}) {
    // An address that was typed but not sent survives closing the sheet.
    const draftEmail = state.recipient || state.hasInvited ? '' : getValues('recipientEmail');
    reset({ recipientEmail: recipient?.email ?? draftEmail, calendarIds: [calendarId], detailLevel: 'full' });
    setState({ ...INITIAL_STATE, isVisible: true, recipient });
  }

  function showResult([share]) {
    if (share.inviteCode) {
      setState({ ...state, hasInvited: true, codeShare: share });
      return;
    }
    setState({ ...state, hasInvited: true, isVisible: false });
    showSnackbar({
      message: t('sharing.invite.sent', { name: state.recipient?.name ?? share.recipientEmail }),
    });
  }

  async function submitInvite(invite) {
    // The server skips these, which would leave them at a detail level other than the chosen one.
    const repeatedShares = activeShares.filter(
      ({ recipientEmail, calendarId }) =>
        recipientEmail === invite.recipientEmail && invite.calendarIds.includes(calendarId),
    );
    if (repeatedShares.length > 0) {
      const message = t('sharing.invite.repeat', { calendars: formatCalendarNames(repeatedShares) });
      setError('recipientEmail', { message }, { shouldFocus: true });
      return;
    }
    try {
      showResult(await sendInvite(services, invite));
    } catch (error) {
      const field = FIELDS_BY_ERROR_CODE[error.code] ?? 'root';
      setError(field, { message: describeShareError(error) }, { shouldFocus: true });
    }
  }

  return {
    openInvite,
    openInviteCode: (codeShare) => setState({ ...state, isVisible: true, codeShare }),
    sheetProps: {
      ...state,
      control,
      onSubmit: handleSubmit(submitInvite),
      onClose: () => setState({ ...state, isVisible: false }),
      onHidden: () => state.hasInvited && offerNotifications(),
    },
  };
}
