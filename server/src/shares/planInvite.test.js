import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planInvite } from './planInvite.js';

test('keeps only the latest 200 ended shares', () => {
  const shares = Array.from({ length: 202 }, (_, index) => ({
    id: `share-${index}`,
    ownerId: 'owner',
    calendarId: 'work',
    recipientEmail: `recipient-${index}@example.com`,
    status: 'revoked',
  }));

  const { obsoleteShareIds } = planInvite(
    { recipientEmail: 'sam@example.com', calendarIds: ['work'] },
    { owner: { id: 'owner' }, shares, calendarsById: new Map([['work', { deleted: false }]]) },
  );

  assert.deepEqual(obsoleteShareIds, ['share-0', 'share-1']);
});
