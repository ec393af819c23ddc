import { after, describe } from 'node:test';

import { createFakeApi } from '../fakeApi/createFakeApi.js';
import { createTestClient } from '../support/server/createTestClient.js';
import { startTestServer } from '../support/server/startTestServer.js';
import { startTokenIssuer } from '../support/server/startTokenIssuer.js';
import { defineAccountTests } from './accountTests.js';
import { defineAuthTests } from './authTests.js';
import { defineBatchTests } from './batchTests.js';
import { defineInviteTests } from './inviteTests.js';
import { defineMessageTests } from './messageTests.js';
import { defineShareAccessTests } from './shareAccessTests.js';
import { defineSharedContentTests } from './sharedContentTests.js';
import { defineSharedRangeTests } from './sharedRangeTests.js';
import { defineSocialTests } from './socialTests.js';
import { defineSyncTests } from './syncTests.js';

const tokenIssuer = await startTokenIssuer();
const server = await startTestServer({ providers: [tokenIssuer.providerConfig] });
after(() => Promise.all([server.close(), tokenIssuer.close()]));

const fakeApi = createFakeApi();
fakeApi.setProviders(['google']);

const IMPLEMENTATIONS = [
  { name: 'real server', api: server.api, createIdToken: tokenIssuer.createIdToken },
  {
    name: 'fake API',
    api: createTestClient('https://api.example.com', fakeApi.fetch),
    createIdToken: (claims) => fakeApi.createIdToken({ provider: 'google', ...claims }),
  },
];

for (const { name, api, createIdToken } of IMPLEMENTATIONS) {
  describe(name, () => {
    describe('password sign-in', () => defineAuthTests(api));
    describe('social sign-in', () => defineSocialTests(api, createIdToken));
    describe('account', () => defineAccountTests(api));
    describe('sync', () => defineSyncTests(api));
    describe('batch upload', () => defineBatchTests(api));
    describe('invites', () => defineInviteTests(api));
    describe('share access', () => defineShareAccessTests(api));
    describe('shared calendar content', () => defineSharedContentTests(api));
    describe('shared calendar range', () => defineSharedRangeTests(api));
    describe('messages', () => defineMessageTests(api));
  });
}
