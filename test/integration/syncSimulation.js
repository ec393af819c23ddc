// Runs random user actions and network faults on three clients of one account.
import { createPutChange, planFutureEdit, planOccurrenceDeletion, planOccurrenceEdit } from '@daymoon/domain';

import { NOW } from '../support/clock.js';
import { createRandom } from '../support/random.js';
import { buildEvent, createTestId, expandDateRange } from '../support/records.js';
import { createSyncClient, syncClients } from './syncClient.js';

const STEP_COUNT = 250;
const CLOCK_SKEWS_MS = [0, -3_600_000, 86_400_000];
const NETWORK_FAULTS = ['none', 'none', 'lostRequest', 'lostResponse', 'repeatedRequest', 'concurrentEdit'];

class SimulatedNetworkError extends Error {}

function planRandomAction(store, random, context) {
  const edit = { fields: { title: createTestId() } };
  const occurrences = expandDateRange(store.getRecords('events'), '2027-01-01', '2027-02-01');
  if (occurrences.length === 0 || random.pickBoolean(15)) {
    return [
      createPutChange(
        'events',
        buildEvent({ ...edit.fields, recurrence: random.pickItem([null, 'FREQ=DAILY;COUNT=8']) }),
      ),
    ];
  }
  const occurrence = random.pickItem(occurrences);
  const planAction = random.pickItem([
    () => [createPutChange('events', { ...occurrence.event, ...edit.fields })],
    () => planOccurrenceEdit(occurrence, edit, context),
    () => planOccurrenceDeletion(occurrence, context),
    () => (occurrence.event.recurrence ? planFutureEdit(occurrence, edit, context) : []),
  ]);
  return planAction();
}

/** Returns the synced `clients`, and `edits`: every applied `{ id, previousRecord, record }` of an event. */
export async function runSyncSimulation(api, seed) {
  const random = createRandom(seed);
  const edits = [];
  const sentRequests = [];
  const lastChangesByClient = new Map();
  let nowMs = NOW.getTime();
  const clients = await Promise.all(
    CLOCK_SKEWS_MS.map((skewMs) => createSyncClient(api, () => nowMs + skewMs)),
  );

  function recordChanges(client, appliedChanges) {
    lastChangesByClient.set(client, appliedChanges);
    edits.push(...appliedChanges.filter(({ collection }) => collection === 'events'));
  }

  async function editEvents(client) {
    recordChanges(
      client,
      await client.store.commit((context) => planRandomAction(client.store, random, context)),
    );
  }

  async function undoLastAction(client) {
    recordChanges(client, await client.store.undo(lastChangesByClient.get(client) ?? []));
  }

  async function sendUnreliably(client, requestArgs) {
    const fault = random.pickItem(NETWORK_FAULTS);
    sentRequests.push(requestArgs);
    if (fault === 'lostRequest') throw new SimulatedNetworkError();
    const response = await api.request(...requestArgs);
    if (fault === 'lostResponse') throw new SimulatedNetworkError();
    if (fault === 'repeatedRequest') await api.request(...random.pickItem(sentRequests));
    if (fault === 'concurrentEdit') await editEvents(client);
    return response;
  }

  async function syncUnreliably(client) {
    try {
      await client.runSyncCycle({ request: (...requestArgs) => sendUnreliably(client, requestArgs) });
    } catch (error) {
      if (!(error instanceof SimulatedNetworkError)) throw error;
    }
  }

  const steps = [
    editEvents,
    editEvents,
    editEvents,
    undoLastAction,
    syncUnreliably,
    syncUnreliably,
    (client) => client.restart(),
  ];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    nowMs += random.pickInteger(-30_000, 60_000);
    await random.pickItem(steps)(random.pickItem(clients));
  }

  await syncClients(clients);
  return { clients, edits };
}
