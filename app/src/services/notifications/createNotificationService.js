import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';

import { createObservable } from '../createObservable.js';
import { readDeviceClock } from '../readDeviceClock.js';
import { listScheduledNotifications } from './notificationContent.js';
import { presentShareMessages } from './presentShareMessages.js';

/** In the state, `permissionStatus` is `granted`, `denied`, `undetermined`, or `null` before the first check. */
export function createNotificationService({ session, sync, pushGateway }) {
  const { getState, updateState, subscribe } = createObservable({ permissionStatus: null, error: null });
  const scheduleMutex = new Mutex();

  sync.addPullListener((pullResult) =>
    presentShareMessages(pullResult, { store: session.getState().store, pushGateway }),
  );

  async function replacePendingNotifications(notifications) {
    const pendingNotifications = await pushGateway.listPending();
    const excludeEqual = (items, others) =>
      items.filter((item) => !others.some((other) => dequal(item, other)));
    for (const { id } of excludeEqual(pendingNotifications, notifications)) await pushGateway.cancel(id);
    for (const notification of excludeEqual(notifications, pendingNotifications))
      await pushGateway.schedule(notification);
  }

  /** Rechecks the permission, and makes the device's pending notifications match the current store. */
  function refreshSchedule() {
    return scheduleMutex.runExclusive(async () => {
      try {
        const permissionStatus = await pushGateway.getPermissionStatus();
        const { store } = session.getState();
        await replacePendingNotifications(
          permissionStatus === 'granted' ? listScheduledNotifications(store, readDeviceClock()) : [],
        );
        updateState({ permissionStatus, error: null });
      } catch (error) {
        updateState({ error });
      }
    });
  }

  /** Prompts if necessary. Resolves to the value for `Settings.pushToken`, or `null` without permission. */
  async function requestPermission() {
    try {
      const pushToken = await pushGateway.register();
      await refreshSchedule();
      return pushToken;
    } catch (error) {
      updateState({ error });
      return null;
    }
  }

  return { getState, subscribe, refreshSchedule, requestPermission };
}
