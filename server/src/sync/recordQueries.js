import { RECORD_TABLES } from './recordTables.js';

/** Lists the owner's records that satisfy `condition`, a SQL constant whose parameters start at $2. */
export async function selectRecords(database, ownerId, collection, condition, values) {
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
  const records = await selectRecords(database, ownerId, collection, 'id = ANY($2)', [[...new Set(ids)]]);
  return new Map(records.map((record) => [record.id, record]));
}

export function listRecordsInVersionRange(database, ownerId, collection, { afterVersion, lastVersion }) {
  const condition = 'version > $2 AND version <= $3';
  return selectRecords(database, ownerId, collection, condition, [afterVersion, lastVersion]);
}

/** Writes `records` in one statement, with consecutive versions that follow `afterVersion`. */
export async function upsertRecords(client, ownerId, collection, records, afterVersion) {
  if (records.length === 0) return;
  const table = RECORD_TABLES[collection];
  const rows = records.map(table.convertToRow).map((fields, index) => {
    const row = { owner_id: ownerId, version: afterVersion + index + 1 };
    for (const { field, name } of table.columns) row[name] = fields[field];
    return row;
  });
  const assignments = table.columns.map(({ name }) => `${name} = excluded.${name}`).join(', ');
  await client.query(
    `INSERT INTO ${table.name} SELECT * FROM json_populate_recordset(NULL::${table.name}, $1)
     ON CONFLICT (owner_id, id) DO UPDATE SET version = excluded.version, ${assignments}`,
    [JSON.stringify(rows)],
  );
}
