// Sets up accounts and shares through the API. `server` is `{ fetch, apiUrl }`, real or fake.
import { createApiClient } from '../../app/src/services/api/createApiClient.js';

export const PASSWORD = 'correct horse battery';

/** Resolves to the registration response, plus `api`, the account's authenticated client. */
export async function registerAccount(
  server,
  displayName,
  email = `${displayName.toLowerCase()}@example.com`,
) {
  const account = await createApiClient(server).request('POST', '/auth/register', {
    email,
    password: PASSWORD,
    displayName,
  });
  return { ...account, api: createApiClient({ ...server, token: account.token }) };
}

/** Signs in as another device would, so that the app's sign-out or 401 does not affect the result. */
export async function listServerEventTitles(server, email) {
  const { token } = await createApiClient(server).request('POST', '/auth/login', {
    email,
    password: PASSWORD,
  });
  const { events } = await createApiClient({ ...server, token }).request('GET', '/export');
  return events.filter(({ deleted }) => !deleted).map(({ title }) => title);
}
