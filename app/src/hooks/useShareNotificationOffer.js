import { createPutChange, SETTINGS_ID } from '@daymoon/domain';

import { useFeedback } from '../contexts/FeedbackContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useStore } from '../contexts/StoreContext.js';
import { t } from '../i18n/index.js';
import { useCommit } from './useCommit.js';
import { useEnableNotifications } from './useEnableNotifications.js';

const OFFER_SHOWN_ID = 'shareNotificationOfferShown';

/** Returns a function that offers to switch share notifications on, once per account and device. */
export function useShareNotificationOffer() {
  const { notifications } = useServices();
  const { showDialog, showSnackbar } = useFeedback();
  const store = useStore();
  const commit = useCommit();
  const enableNotifications = useEnableNotifications();

  return async () => {
    const isEnabled = store.getRecord('settings', SETTINGS_ID).shareNotifications;
    const isDenied = notifications.getState().permissionStatus === 'denied';
    if (isEnabled || isDenied || store.getRecord('metadata', OFFER_SHOWN_ID)) return;

    await commit(() => [createPutChange('metadata', { id: OFFER_SHOWN_ID, value: true })]);
    const isAccepted = await showDialog({
      title: t('notifications.offer.title'),
      message: t('notifications.offer.message'),
      cancelLabel: t('notifications.offer.decline'),
      actions: [{ label: t('notifications.offer.accept'), value: true }],
    });
    if (isAccepted && !(await enableNotifications({ shareNotifications: true }))) {
      showSnackbar({ message: t('notifications.denied') });
    }
  };
}
