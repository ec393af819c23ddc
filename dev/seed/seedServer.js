import { BUILT_IN_RECORDS, getZonedDate } from '@daymoon/domain';

import { createApiClient } from '../../app/src/services/api/createApiClient.js';
import { buildSampleBatches } from './sampleRecords.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

async function registerOrSignIn(publicApi, { email, displayName }) {
  const credentials = { email, password: TEST_PASSWORD };
  try {
    return {
      ...(await publicApi.request('POST', '/auth/register', { ...credentials, displayName })),
      isNew: true,
    };
  } catch (error) {
    if (error.code !== 'email_taken') throw error;
    return { ...(await publicApi.request('POST', '/auth/login', credentials)), isNew: false };
  }
}

async function shareWorkCalendar(owner, recipient, { isAccepted }) {
  if (!owner.isNew && !recipient.isNew) return;
  const { shares } = await owner.api.request('POST', '/shares', {
    recipientEmail: recipient.user.email,
    calendarIds: ['work'],
  });
  if (isAccepted)
    await recipient.api.request('POST', `/shares/${shares[0].id}/respond`, { action: 'accept' });
}

/** Creates the test logins through the API, with half a year of events around `nowMs`. Returns them by key. */
export async function seedServer(apiUrl, { nowMs, timeZone }) {
  const batches = buildSampleBatches({ today: getZonedDate(nowMs, timeZone), timeZone });
  const { calendars, eventTypes } = BUILT_IN_RECORDS;
  const accounts = {};

  for (const [key, login] of Object.entries(TEST_LOGINS)) {
    const account = await registerOrSignIn(createApiClient({ fetch, apiUrl }), login);
    const api = createApiClient({ fetch, apiUrl, token: account.token });
    await api.request('PUT', '/events/batch', { calendars, eventTypes });
    await api.request('PUT', '/events/batch', batches[key]);
    accounts[key] = { ...account, api };
  }

  await shareWorkCalendar(accounts.sam, accounts.alex, { isAccepted: true });
  await shareWorkCalendar(accounts.alex, accounts.sam, { isAccepted: true });
  await shareWorkCalendar(accounts.robin, accounts.alex, { isAccepted: false });
  return accounts;
}
