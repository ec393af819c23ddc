import { expect } from '@playwright/test';

import { getControl, pressControls, registerUniqueAccount, test } from '../browser/fixtures.js';
import { buildEvent, buildShift } from '../support/records.js';
import { createAcceptedShares } from '../support/shares.js';

// The app polls every 30 seconds.
const ONE_SYNC_TIMEOUT_MS = 45_000;
const NOTE_TEXT = 'Ask about the pay rise';
const SATURDAY = '2027-01-09';
const SHIFT = buildShift({ date: SATURDAY, title: 'Ward 7', startTime: '09:00', endTime: '17:00' });
const SHIFT_LABEL = 'Ward 7, Saturday 9 January, 09:00 to 17:00';
const OWNER_RECORDS = { events: [SHIFT], notes: [{ id: SHIFT.id, text: NOTE_TEXT }] };

let owner;
let recipient;

const readStoredText = (page) => page.evaluate(() => Object.values(localStorage).join());

test.beforeEach(async () => {
  owner = await registerUniqueAccount('Sam');
  recipient = await registerUniqueAccount('Alex');
});

test('check 8: the recipient sees a shared shift without its note', async ({ openApp }) => {
  const ownerPage = await openApp({ account: owner, records: OWNER_RECORDS });
  await pressControls(ownerPage, 'Sharing', 'Work, Only you');
  await getControl(ownerPage, 'Friend’s e-mail').fill(recipient.user.email);
  await pressControls(ownerPage, 'Send invite', 'Not now');

  const page = await openApp({ account: recipient });
  await pressControls(page, 'Sharing', 'Accept', 'Not now', 'Sam', SHIFT_LABEL);

  await expect(page.getByRole('heading', { name: 'Ward 7' })).toBeVisible();
  expect(await readStoredText(page)).not.toContain(NOTE_TEXT);
  expect(JSON.stringify(await owner.api.request('GET', '/export'))).not.toContain(NOTE_TEXT);
});

test('check 9: the overlay shows the time that both people have free', async ({ openApp }) => {
  await createAcceptedShares(owner, recipient, { events: [SHIFT] });
  const events = [buildEvent({ date: SATURDAY, startTime: '12:00', endTime: '20:00' })];
  const page = await openApp({ account: recipient, records: { events } });

  await pressControls(page, 'Sharing', 'Sam', 'Show mine');

  const slots = page.getByLabel(/^Free, Saturday 9 January/);
  await expect(slots).toHaveCount(2);
  await expect(slots.first()).toHaveAccessibleName(/08:00 to 09:00$/);
  await expect(slots.last()).toHaveAccessibleName(/20:00 to 22:00$/);
});

test('check 10: a revoked calendar leaves the screen and storage within one sync', async ({ openApp }) => {
  await createAcceptedShares(owner, recipient, { events: [SHIFT] });
  const ownerPage = await openApp({ account: owner, records: OWNER_RECORDS });
  const page = await openApp({ account: recipient });
  await pressControls(page, 'Sharing', 'Sam');
  await expect(getControl(page, SHIFT_LABEL)).toBeVisible();
  expect(await readStoredText(page)).not.toContain(NOTE_TEXT);

  await pressControls(ownerPage, 'Sharing', 'Remove Alex from Work', 'Stop sharing');

  await expect(page.getByText('This calendar is no longer shared with you')).toBeVisible({
    timeout: ONE_SYNC_TIMEOUT_MS,
  });
  expect(await readStoredText(page)).not.toContain('Ward 7');
});
