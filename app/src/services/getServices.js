import { randomUUID } from 'expo-crypto';

import { createNotificationService } from './notifications/createNotificationService.js';
import { createSession } from './session/createSession.js';
import { createSharingCache } from './sharing/createSharingCache.js';
import { createSyncService } from './sync/createSyncService.js';

const servicesByAdapters = new WeakMap();

function createServices(adapters) {
  const session = createSession({ ...adapters, createId: randomUUID });
  const sync = createSyncService(session);
  const sharingCache = createSharingCache({ session, sync, adapters });
  const notifications = createNotificationService({ session, sync, pushGateway: adapters.pushGateway });
  return { adapters, session, sync, notifications, sharingCache };
}

/** The screens and the background task share one instance, so that a store has a single writer. */
export function getServices(adapters) {
  if (!servicesByAdapters.has(adapters)) servicesByAdapters.set(adapters, createServices(adapters));
  return servicesByAdapters.get(adapters);
}
