import { randomUUID } from 'node:crypto';

import { createPutChange } from '@daymoon/domain';

import { createSession } from '../../app/src/services/session/createSession.js';
import { createFakeKeyValueStorage } from '../../dev/fakes/createFakeKeyValueStorage.js';
import { createFakeTokenStorage } from '../../dev/fakes/createFakeTokenStorage.js';
import { buildEvent } from './records.js';

/** Converts `{ events: [...], notes: [...] }` into changes for `store.commit`. */
export function planRecordInserts(recordsByCollection) {
  return Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map((record) => createPutChange(collection, record)),
  );
}

/**
 * Returns the storage of a device that is past its first launch and holds `records`, by collection.
 * It is signed in if `account`, a `{ token, user }` response, is given.
 */
export async function createDeviceStorage({ account, records = {} } = {}) {
  const keyValueStorage = createFakeKeyValueStorage();
  const session = createSession({
    keyValueStorage,
    tokenStorage: createFakeTokenStorage(keyValueStorage),
    createId: randomUUID,
  });
  await session.load();
  await (account ? session.signIn(account) : session.continueWithoutAccount());
  await session.getState().store.commit(() => planRecordInserts(records));
  return keyValueStorage;
}

/** Returns the stored values of a device with `records` and a corrupt series, which throws when rendered. */
export async function buildCrashingStorageValues({ events = [], ...records } = {}) {
  const series = buildEvent({ recurrence: 'FREQ=DAILY' });
  const storage = await createDeviceStorage({ records: { ...records, events: [...events, series] } });
  return JSON.parse(JSON.stringify(storage.getValues()).replace('FREQ=DAILY', 'FREQ=INVALID'));
}
