import { expect } from '@playwright/test';

import { createUniqueEmail, fillFields, getControl, pressControls, test } from '../browser/fixtures.js';
import { PASSWORD } from '../support/accounts.js';
import { listJanuaryLabels } from '../support/labels.js';

const NOTE_TEXT = 'Covering for Jo';

/** Registers on a new device. `requestTexts` collects the URL and body of each of its requests. */
async function registerUser(openApp, name) {
  const page = await openApp({ storageValues: {} });
  const email = createUniqueEmail(name);
  const requestTexts = [];
  page.on('request', (request) => requestTexts.push(`${decodeURI(request.url())} ${request.postData()}`));
  await pressControls(page, 'Create account');
  await fillFields(page, { Name: name, 'E-mail': email, Password: PASSWORD });
  await pressControls(page, 'Create account', 'I have saved it');
  return { page, email, requestTexts };
}

async function enterMonthOfShifts(page) {
  await pressControls(page, 'Add shifts', 'Day', ...listJanuaryLabels([1, 2, 9, 10, 17, 18, 25, 26]));
  await pressControls(page, 'Night', ...listJanuaryLabels([3, 4, 11, 12, 19, 20, 27, 28]), 'Add shifts');
  await expect(page.getByText('16 shifts added')).toBeVisible();
}

async function addNote(page) {
  await pressControls(page, 'Monday 11 January', 'Night shift');
  await fillFields(page, { 'Private note': NOTE_TEXT });
  await pressControls(page, 'Save');
  await expect(getControl(page, 'Night shift')).toContainText(NOTE_TEXT);
  await pressControls(page, 'Back');
}

async function addOfficeEvent(page, date) {
  await pressControls(page, 'Add event');
  await fillFields(page, { Title: 'Office', 'Start date': date, 'Start time': '09:00', 'End time': '17:00' });
  await pressControls(page, 'Save');
}

test('two users enter their schedules, share one and read their common free time', async ({ openApp }) => {
  const owner = await registerUser(openApp, 'Alex');
  const recipient = await registerUser(openApp, 'Sam');

  await enterMonthOfShifts(owner.page);
  await addNote(owner.page);
  await pressControls(owner.page, 'Sharing', 'Work, Only you');
  await fillFields(owner.page, { 'Friend’s e-mail': recipient.email });
  await pressControls(owner.page, 'Send invite', 'Not now');
  await addOfficeEvent(recipient.page, '2027-01-11');
  await addOfficeEvent(recipient.page, '2027-01-13');
  await pressControls(recipient.page, 'Sharing', 'Accept', 'Not now', 'Alex', 'Show mine', 'Next week');

  const listSlotLabels = () =>
    recipient.page.getByLabel(/^Plan,/).evaluateAll((slots) => slots.map((slot) => slot.ariaLabel));
  await expect
    .poll(listSlotLabels)
    .toEqual([
      'Plan, Monday 11 January, 08:00 – 09:00',
      'Plan, Monday 11 January, 17:00 – 19:00',
      'Plan, Tuesday 12 January, 08:00 – 19:00',
      'Plan, Wednesday 13 January, 08:00 – 09:00',
      'Plan, Wednesday 13 January, 17:00 – 22:00',
      'Plan, Thursday 14 January, 08:00 – 22:00',
      'Plan, Friday 15 January, 08:00 – 22:00',
      'Plan, Saturday 16 January, 08:00 – 22:00',
      'Plan, Sunday 17 January, 19:00 – 22:00',
    ]);
  expect(owner.requestTexts.join()).toContain('"shiftLabel":"Night"');
  expect(owner.requestTexts.join()).not.toContain(NOTE_TEXT);
});
