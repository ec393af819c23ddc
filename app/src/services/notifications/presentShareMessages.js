import { createPutChange, SETTINGS_ID } from '@daymoon/domain';

import { buildShareNotification } from './notificationContent.js';

// Every sign-in resets the cursor and pulls the current messages again.
const HANDLED_IDS_KEY = 'handledMessageIds';
const MAX_HANDLED_ID_COUNT = 500;

const REQUIRED_STATUS_BY_KIND = { share_invite: 'pending', share_update: 'accepted' };

/** Presents each new message once, if its share still has the status that the message is about. */
export async function presentShareMessages({ messages, shares }, { store, pushGateway }) {
  const handledIds = store.getRecord('metadata', HANDLED_IDS_KEY)?.value ?? [];
  const newMessages = messages.filter(({ id }) => !handledIds.includes(id));
  if (newMessages.length === 0) return;

  const { shareNotifications } = store.getRecord('settings', SETTINGS_ID);
  if (shareNotifications && (await pushGateway.getPermissionStatus()) === 'granted') {
    for (const message of newMessages) {
      const share = shares.find(({ id }) => id === message.shareId);
      if (share?.status === REQUIRED_STATUS_BY_KIND[message.kind]) {
        await pushGateway.schedule(buildShareNotification(message, share));
      }
    }
  }

  const value = [...handledIds, ...newMessages.map(({ id }) => id)].slice(-MAX_HANDLED_ID_COUNT);
  await store.commit(() => [createPutChange('metadata', { id: HANDLED_IDS_KEY, value })]);
}
