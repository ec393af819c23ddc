import { setImmediate } from 'node:timers/promises';

import { MAX_PAGE_RECORDS } from './paging.js';
import { RECORD_TABLES } from './recordTables.js';

/** Lists the owner's records that satisfy `condition`, a SQL constant whose parameters start at $2. */
export async function selectRecords(database, ownerId, collection, { condition = 'true', values = [] } = {}) {
  const { name, selectList, convertToRecord } = RECORD_TABLES[collection];
  const { rows } = await database.query(
    `SELECT ${selectList} FROM ${name} WHERE owner_id = $1 AND (${condition}) ORDER BY version`,
    [ownerId, ...values],
  );
  return rows.map(convertToRecord);
}

/** Returns a Map by id, tombstones included. */
export async function findRecordsById(database, ownerId, collection, ids) {
  if (ids.length === 0) return new Map();
  const filter = { condition: 'id = ANY($2)', values: [[...new Set(ids)]] };
  const records = await selectRecords(database, ownerId, collection, filter);
  return new Map(records.map((record) => [record.id, record]));
}

export function listRecordsInVersionRange(database, ownerId, collection, { afterVersion, lastVersion }) {
  const filter = { condition: 'version > $2 AND version <= $3', values: [afterVersion, lastVersion] };
  return selectRecords(database, ownerId, collection, filter);
}

/** Yields all of the owner's events in pages. An event that is edited meanwhile recurs on a later page. */
export async function* readEventPages(database, ownerId) {
  let afterVersion = 0;
  while (true) {
    const { rows } = await database.query(
      `SELECT max(version) AS "lastVersion"
       FROM (SELECT version FROM events WHERE owner_id = $1 AND version > $2 ORDER BY version LIMIT $3) AS page`,
      [ownerId, afterVersion, MAX_PAGE_RECORDS],
    );
    const [{ lastVersion }] = rows;
    if (lastVersion === null) return;
    yield listRecordsInVersionRange(database, ownerId, 'events', { afterVersion, lastVersion });
    afterVersion = lastVersion;
  }
}

/** Writes `records` in one statement, with consecutive versions that follow `afterVersion`. */
export async function upsertRecords(client, ownerId, collection, records, afterVersion) {
  if (records.length === 0) return;
  const table = RECORD_TABLES[collection];
  const rows = [];
  for (const record of records) {
    const fields = table.convertToRow(record);
    const row = { owner_id: ownerId, version: afterVersion + rows.length + 1 };
    for (const { field, name } of table.columns) row[name] = fields[field];
    rows.push(row);
    // Finding the end of a series can take milliseconds, so other requests run in between.
    if (record.recurrence) await setImmediate();
  }
  const assignments = table.columns.map(({ name }) => `${name} = excluded.${name}`).join(', ');
  await client.query(
    `INSERT INTO ${table.name} SELECT * FROM json_populate_recordset(NULL::${table.name}, $1)
     ON CONFLICT (owner_id, id) DO UPDATE SET version = excluded.version, ${assignments}`,
    [JSON.stringify(rows)],
  );
}
