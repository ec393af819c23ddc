// Maps records to rows. Each field of a record schema is a column with the same name in snake case,
// so a new field needs only a migration.
import { getEventDateBounds } from '../shares/eventDateBounds.js';
import { mapCollections, RECORD_SCHEMAS } from './collections.js';

const EVENT_DATE_FIELDS = ['startAt', 'endAt', 'startDate', 'endDate'];
const EVENT_DERIVED_FIELDS = ['minDate', 'maxDate', 'lastOccurrenceDate'];

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function listRecordFields(collection) {
  return [...new Set(['id', ...Object.keys(RECORD_SCHEMAS[collection].shape)])];
}

/** `derivedFields` are written but never read back. */
function describeTable(collection, { fields = listRecordFields(collection), derivedFields = [] } = {}) {
  return {
    name: toSnakeCase(collection),
    selectList: fields.map((field) => `${toSnakeCase(field)} AS "${field}"`).join(', '),
    columns: [...fields, ...derivedFields].map((field) => ({ field, name: toSnakeCase(field) })),
    convertToRow: (record) => record,
    convertToRecord: (row) => row,
  };
}

/** `start` and `end` go to date columns for an all-day event, and to timestamp columns otherwise. */
function describeEventTable() {
  const directFields = listRecordFields('events').filter((field) => field !== 'start' && field !== 'end');
  return {
    ...describeTable('events', {
      fields: [...directFields, ...EVENT_DATE_FIELDS],
      derivedFields: EVENT_DERIVED_FIELDS,
    }),
    convertToRow(event) {
      const { allDay, start, end } = event;
      const dateFields = allDay ? { startDate: start, endDate: end } : { startAt: start, endAt: end };
      return { ...event, ...dateFields, ...getEventDateBounds(event) };
    },
    convertToRecord({ startAt, endAt, startDate, endDate, ...fields }) {
      return { ...fields, start: startAt ?? startDate, end: endAt ?? endDate };
    },
  };
}

export const RECORD_TABLES = { ...mapCollections(describeTable), events: describeEventTable() };
