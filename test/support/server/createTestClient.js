import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { BUILT_IN_RECORDS, MAX_BATCH_RECORDS } from '@daymoon/domain';

export const TEST_PASSWORD = 'correct horse battery';

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns `record` with `fields` and an `updatedAt` that is one second later. */
export function editRecord(record, fields) {
  return { ...record, updatedAt: new Date(Date.parse(record.updatedAt) + 1000).toISOString(), ...fields };
}

export function getBuiltInRecord(collection, id) {
  return BUILT_IN_RECORDS[collection].find((record) => record.id === id);
}

export function assertErrorResponse({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual({ status, code: body?.error?.code }, { status: expectedStatus, code: expectedCode });
}

function getSuccessBody({ status, body }) {
  assert.ok(status < 300, `status must be 2xx; received ${status} ${JSON.stringify(body?.error)}`);
  return body;
}

/** An HTTP client for the API at `url`, real or fake. */
export function createTestClient(url, fetch = globalThis.fetch) {
  /** Resolves to `{ status, headers, body }` for any status. */
  async function sendRequest(method, path, body, headers) {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    const { status } = response;
    return { status, headers: response.headers, body: status === 204 ? null : await response.json() };
  }

  /** Adds authenticated requests to `{ token, user }`. All but `sendRequest` and `respondToShare` assert success. */
  function bindSession(session) {
    const sendAuthenticatedRequest = (method, path, body) =>
      sendRequest(method, path, body, { authorization: `Bearer ${session.token}` });
    const fetchBody = (method, path, body) =>
      sendAuthenticatedRequest(method, path, body).then(getSuccessBody);
    return {
      ...session,
      sendRequest: sendAuthenticatedRequest,
      fetchExport: () => fetchBody('GET', '/export'),
      fetchSyncPage: (cursor) => fetchBody('GET', cursor ? `/sync?since=${cursor}` : '/sync'),
      fetchSharedCalendar: (query = 'from=2027-01-01&to=2027-01-31') =>
        fetchBody('GET', `/shared/work/events?${query}`),
      uploadBatch: async (batch) => (await fetchBody('PUT', '/events/batch', batch)).rejectedRecords,
      async uploadEvents(events) {
        for (let index = 0; index < events.length; index += MAX_BATCH_RECORDS) {
          await fetchBody('PUT', '/events/batch', { events: events.slice(index, index + MAX_BATCH_RECORDS) });
        }
      },
      sendInvite: async (recipientEmail, fields) =>
        (await fetchBody('POST', '/shares', { recipientEmail, calendarIds: ['work'], ...fields })).shares,
      respondToShare: ({ id }, action, inviteCode) =>
        sendAuthenticatedRequest('POST', `/shares/${id}/respond`, { action, inviteCode }),
    };
  }

  function sendRegistration(fields) {
    const defaultFields = { email: createTestEmail(), password: TEST_PASSWORD, displayName: 'Maya' };
    return sendRequest('POST', '/auth/register', { ...defaultFields, ...fields });
  }

  function sendLogin(email, password = TEST_PASSWORD) {
    return sendRequest('POST', '/auth/login', { email, password });
  }

  /** Registers an account without records. */
  async function registerAccount(fields) {
    return bindSession(getSuccessBody(await sendRegistration(fields)));
  }

  /** Registers an account with the built-in calendars and event types. */
  async function registerOwner(fields) {
    const owner = await registerAccount(fields);
    await owner.uploadBatch({
      calendars: BUILT_IN_RECORDS.calendars,
      eventTypes: BUILT_IN_RECORDS.eventTypes,
    });
    return owner;
  }

  /** Signs in to the same account from another device. */
  async function createSecondSession({ user }) {
    return bindSession(getSuccessBody(await sendLogin(user.email)));
  }

  /** Registers two accounts and shares the first one's Work calendar. Returns `{ owner, recipient, share }`. */
  async function createShare({ status = 'accepted', detailLevel } = {}) {
    const [owner, recipient] = await Promise.all([
      registerOwner(),
      registerAccount({ displayName: 'Jordan' }),
    ]);
    const [share] = await owner.sendInvite(recipient.user.email, { detailLevel });
    if (status !== 'pending') {
      getSuccessBody(await recipient.respondToShare(share, status === 'declined' ? 'decline' : 'accept'));
    }
    if (status === 'revoked') getSuccessBody(await owner.respondToShare(share, 'revoke'));
    return { owner, recipient, share };
  }

  return {
    bindSession,
    createSecondSession,
    createShare,
    registerAccount,
    registerOwner,
    sendLogin,
    sendRegistration,
    sendRequest,
  };
}
