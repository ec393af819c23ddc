// Assigns the columns of a table with one row per shift, by header wording first and content second.
import { getCellKind } from './cellKinds.js';
import { getHeaderRole } from './headerRoles.js';
import { getValue } from './sheetRows.js';
import { createTimeNormalizer } from './timeCells.js';

const MAX_COLUMN_COUNT = 200;
const SAMPLE_SIZE = 40;
const EXAMPLE_COUNT = 3;
const NO_COLUMN = 'none';

function getCellKinds(samples, role) {
  const texts = ['start', 'end'].includes(role) ? samples.map(createTimeNormalizer(samples)) : samples;
  return new Set(texts.map(getCellKind));
}

function describeColumns(headerCells, rows) {
  const columnCount = rows.reduce((count, { values }) => Math.max(count, values.length), 0);
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => {
    const samples = new Set();
    for (const { values } of rows) {
      if (values[index]) samples.add(values[index]);
      if (samples.size === SAMPLE_SIZE) break;
    }
    const header = headerCells[index] ?? '';
    const role = getHeaderRole(header);
    return { index, header, role, samples: [...samples], kinds: getCellKinds([...samples], role) };
  }).filter(({ samples }) => samples.length > 0);
}

/** Returns `takeColumn`, which assigns each column at most once. */
function createColumnPool(columns, layoutKey, questionnaire) {
  const freeColumns = new Set(columns);

  function askForColumn(role, candidates, isOptional) {
    const options = candidates.map(({ index, header, samples }) => ({
      value: index,
      label: header,
      examples: samples.slice(0, EXAMPLE_COUNT),
    }));
    if (isOptional) options.push({ value: NO_COLUMN });
    const answer = questionnaire.askQuestion({
      id: `column:${role}:${layoutKey}`,
      kind: 'column',
      role,
      options,
    });
    return answer === undefined ? candidates[0] : candidates.find(({ index }) => index === answer);
  }

  /**
   * Takes a column that passes the first of `filters` that any column passes. `ask` is `ifSeveral`,
   * `never` to take the leftmost one, or `always` to let the user also choose none.
   */
  return function takeColumn(role, filters, ask = 'ifSeveral') {
    const candidates = filters
      .map((filter) => [...freeColumns].filter(filter))
      .find(({ length }) => length > 0);
    if (!candidates) return undefined;
    const shouldAsk = ask === 'always' || (ask === 'ifSeveral' && candidates.length > 1);
    const column = shouldAsk ? askForColumn(role, candidates, ask === 'always') : candidates[0];
    freeColumns.delete(column);
    return column;
  };
}

/** Matches a column that has one of `roles` (`undefined` is unknown wording) and, if given, one of `kinds`. */
function createFilter(roles, kinds) {
  return (column) => roles.includes(column.role) && (!kinds || kinds.some((kind) => column.kinds.has(kind)));
}

function hasRepeatedValues(rows, column) {
  const values = rows.map((row) => getValue(row, column)).filter(Boolean);
  return new Set(values).size < values.length;
}

/** Ranges under unknown wording may be one person's, and the user's own column may hold only codes. */
function takeRangeColumn(takeColumn, columns) {
  const rangeFilter = createFilter([undefined, 'time', 'duration', 'title', 'start', 'person'], ['range']);
  const hasUnnamedRanges = columns.some(createFilter([undefined], ['range']));
  const mayHoldCodes = ({ header, role, kinds }) => hasUnnamedRanges && header && !role && kinds.has('text');
  return takeColumn('shift', [(column) => rangeFilter(column) || mayHoldCodes(column)]);
}

/** Returns `start` with `end` or `duration`; or `shift`, a column of time ranges or codes. */
function takeTimeColumns(takeColumn, columns, dateColumn) {
  const timeKinds = ['time', 'dateTime'];
  const unnamedTimeFilter = createFilter([undefined, 'time'], timeKinds);
  const namedStart = dateColumn.role === 'start' ? dateColumn : undefined;
  const start = takeColumn('start', [createFilter(['start'], timeKinds)]) ?? namedStart;
  const shift = timeKinds.some((kind) => start?.kinds.has(kind))
    ? undefined
    : takeRangeColumn(takeColumn, columns);
  if (shift) return { shift };

  const startColumn = start ?? takeColumn('start', [unnamedTimeFilter]);
  const end = takeColumn('end', [createFilter(['end'], timeKinds), unnamedTimeFilter]);
  const duration = end || !startColumn ? undefined : takeColumn('duration', [createFilter(['duration'])]);
  return { start: startColumn, end, duration };
}

/** One column of "AM" and "PM" can name the shift, so they count only if both times have one. */
function takeMeridiemColumns(takeColumn, columns, { start, end }) {
  const [startFilter, endFilter] = [start, end].map(
    (timeColumn) =>
      ({ index, samples }) =>
        index - 1 === timeColumn?.index && samples.every((text) => /^[ap]\.?m\.?$/i.test(text)),
  );
  if (!columns.some(startFilter) || !columns.some(endFilter)) return {};
  return {
    startMeridiem: takeColumn('startMeridiem', [startFilter]),
    endMeridiem: takeColumn('endMeridiem', [endFilter]),
  };
}

/** Returns the column `{ index, header }` of each role that the table has; `null` if it has no dates. */
export function resolveColumns({ headerCells, rows, layoutKey }, questionnaire) {
  const columns = describeColumns(headerCells, rows);
  const takeColumn = createColumnPool(columns, layoutKey, questionnaire);
  const takeNamedColumn = (role) => takeColumn(role, [createFilter([role])], 'never');

  const dateKinds = ['date', 'dateTime'];
  const date = takeColumn('date', [
    createFilter(['date'], dateKinds),
    createFilter(['start'], dateKinds),
    createFilter(['date']),
    createFilter([undefined, 'title', 'time'], dateKinds),
  ]);
  if (!date) return null;

  const hasOnlyEndDates = ({ role, kinds }) => role === 'end' && kinds.has('date') && !kinds.has('time');
  const endDate = takeColumn('endDate', [createFilter(['endDate']), hasOnlyEndDates], 'never');
  const { start, end, duration, shift: rangeColumn } = takeTimeColumns(takeColumn, columns, date);
  const meridiemColumns = takeMeridiemColumns(takeColumn, columns, { start, end });
  const hasTimes = Boolean(start ?? end ?? rangeColumn);
  const textFilter = createFilter([undefined], ['text']);
  // Without times or a title, each further column holds the codes of one person.
  const codeFilters = [createFilter(['title']), createFilter([undefined, 'person', 'position'], ['text'])];
  const shift = hasTimes ? rangeColumn : takeColumn('shift', codeFilters);

  const nameParts = columns.filter(createFilter(['namePart']));
  // Beside a shift column with unknown wording, other such columns are other people's shifts.
  const mayHaveColumnPerPerson = shift && !shift.role;
  const mayHoldNames = (column) =>
    textFilter(column) &&
    column.samples.length > 1 &&
    ((column.header && !mayHaveColumnPerPerson) || hasRepeatedValues(rows, date));
  const takePersonColumn = () =>
    takeColumn('person', [createFilter(['person'], ['text'])]) ??
    takeColumn('person', [mayHoldNames], 'always');
  const hasPersonPerColumn = shift?.role === 'person';
  const names = nameParts.length > 0 || hasPersonPerColumn ? nameParts : [takePersonColumn()].filter(Boolean);

  const titleFilters = [
    createFilter(['title']),
    createFilter(['position']),
    (column) => !column.header && textFilter(column),
  ];
  return {
    date,
    endDate,
    start,
    end,
    ...meridiemColumns,
    duration,
    shift,
    names,
    title: hasTimes ? takeColumn('title', titleFilters, 'never') : undefined,
    break: takeColumn('break', [createFilter(['break'])]),
    note: takeNamedColumn('note'),
    allDay: takeNamedColumn('allDay'),
    status: takeNamedColumn('status'),
    timeZone: takeNamedColumn('timeZone'),
  };
}
