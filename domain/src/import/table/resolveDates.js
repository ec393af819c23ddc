// Turns the date cells of a table into dates, and asks for what the file does not determine.
// `context` is `{ today, questionnaire }`.
import { isSupportedDate } from '../../records/fields.js';
import { addMonthsToMonth, countDaysBetween, getMonth, getWeekday } from '../../time/dates.js';
import { createDate } from '../eventDates.js';
import { findTitleMonth, isDayOnly } from './dateCells.js';

const PAST_MONTH_OPTION_COUNT = 3;
const MONTH_OPTION_COUNT = 12;

function getYear(date) {
  return Number(date.slice(0, 4));
}

/** Completes a missing month or year so that the date follows closely on `previousFields`. */
function completeFields({ year, month, day }, previousFields) {
  const fullMonth =
    month ?? (day < previousFields.day ? (previousFields.month % 12) + 1 : previousFields.month);
  const yearOffset = Math.trunc(((previousFields.month ?? fullMonth) - fullMonth) / 7);
  return { year: year ?? previousFields.year + yearOffset, month: fullMonth, day };
}

/** Lists a date for each cell; `null` if there is no such day, or it is not on the cell's weekday. */
function readDates(dateCells, dateOrder, initialFields) {
  let previousFields = initialFields;
  return dateCells.map((cell) => {
    const partialFields = cell?.fieldsByOrder.any ?? cell?.fieldsByOrder[dateOrder];
    if (!partialFields || partialFields.month > 12 || partialFields.day > 31) return null;
    previousFields = completeFields(partialFields, previousFields);
    const date = createDate(previousFields.year, previousFields.month, previousFields.day);
    const isValid = date && isSupportedDate(date) && [undefined, getWeekday(date)].includes(cell.weekday);
    return isValid ? date : null;
  });
}

/** Keeps the interpretations, each `{ value, dates }`, that read the most cells. */
function selectBestInterpretations(interpretations) {
  const countDates = ({ dates }) => dates.filter(Boolean).length;
  const maxCount = Math.max(...interpretations.map(countDates));
  return interpretations.filter((interpretation) => countDates(interpretation) === maxCount);
}

function listTitleYears(titleText) {
  return (titleText.match(/\b20\d\d\b/g) ?? []).map(Number);
}

function listNearbyYears(year) {
  return [year - 1, year, year + 1];
}

function listCandidateYears(titleText, today) {
  const titleYears = listTitleYears(titleText);
  return titleYears.length > 0 ? [...new Set(titleYears)] : listNearbyYears(getYear(today));
}

/** Keeps the interpretations that have a date in the title's month or year, if there are any. */
function selectTitledInterpretations(interpretations, titleText) {
  const titlePeriod = findTitleMonth(titleText) ?? listTitleYears(titleText)[0];
  const matches = interpretations.filter(
    ({ dates }) => titlePeriod && dates.some((date) => date?.startsWith(titlePeriod)),
  );
  return matches.length > 0 ? matches : interpretations;
}

/**
 * Returns `dayFirst`, `monthFirst` or `yearFirst`. It asks unless one order reads every cell that
 * another one reads, and more. `texts` are the cells as written.
 */
export function resolveDateOrder({ dateCells, texts, titleText, layoutKey }, { today, questionnaire }) {
  if (dateCells.every((cell) => !cell || cell.fieldsByOrder.any)) return 'dayFirst';
  const hasYears = dateCells.every((cell) => cell?.fieldsByOrder.dayFirst?.year !== null);
  const years = hasYears ? [null] : listCandidateYears(titleText, today);
  const isRecent = (date) => !date || Math.abs(getYear(date) - getYear(today)) <= 1;
  const interpretations = ['dayFirst', 'monthFirst', 'yearFirst']
    .map((value) => years.map((year) => ({ value, dates: readDates(dateCells, value, { year }) })))
    .map((yearInterpretations) => selectBestInterpretations(yearInterpretations)[0])
    .filter(({ value, dates }) => value !== 'yearFirst' || dates.every(isRecent));

  const bestInterpretations = selectBestInterpretations(interpretations);
  const [best] = bestInterpretations;
  const findConflictIndex = (other) =>
    other.dates.findIndex(
      (date, index) =>
        date && date !== best.dates[index] && (bestInterpretations.includes(other) || !best.dates[index]),
    );
  const alternatives = interpretations.filter((other) => findConflictIndex(other) >= 0);
  if (alternatives.length === 0) return best.value;

  const index = findConflictIndex(alternatives[0]);
  const options = [best, ...alternatives].map(({ value, dates }) => ({ value, date: dates[index] }));
  const question = { id: `dateOrder:${layoutKey}`, kind: 'dateOrder', text: texts[index], options };
  return questionnaire.askQuestion(question) ?? best.value;
}

/** Day numbers that restart at 1 may begin in the title's month or lead into it. */
function listCandidateMonths(dateCells, titleMonth, today) {
  if (!titleMonth) {
    return Array.from({ length: MONTH_OPTION_COUNT }, (_, index) =>
      addMonthsToMonth(getMonth(today), index - PAST_MONTH_OPTION_COUNT),
    );
  }
  const days = dateCells.filter(isDayOnly).map(({ fieldsByOrder }) => fieldsByOrder.any.day);
  const hasRestart = days.some((day, index) => day < days[index - 1]);
  return hasRestart ? [addMonthsToMonth(titleMonth, -1), titleMonth] : [titleMonth];
}

/** Lists the date of each of `dateCells`, or `null`. `sectionId` distinguishes the questions of one file. */
export function resolveDates({ dateCells, dateOrder, titleText, sectionId }, { today, questionnaire }) {
  const firstCell = dateCells.find(Boolean);
  const firstFields = firstCell?.fieldsByOrder.any ?? firstCell?.fieldsByOrder[dateOrder];
  if (firstFields?.year !== null) return readDates(dateCells, dateOrder, {});

  const kind = isDayOnly(firstCell) ? 'month' : 'year';
  const titleMonth = findTitleMonth(titleText);
  const values =
    kind === 'month'
      ? listCandidateMonths(dateCells, titleMonth, today)
      : listNearbyYears(listTitleYears(titleText)[0] ?? getYear(today)).map(String);
  const bestInterpretations = selectBestInterpretations(
    values.map((value) => {
      const [year, month] = value.split('-').map(Number);
      return { value, dates: readDates(dateCells, dateOrder, { year, month }) };
    }),
  );
  const interpretations = selectTitledInterpretations(bestInterpretations, titleText);
  // Weekdays repeat in several months of a year, so they alone do not determine a month.
  if (interpretations.length === 1 && (kind === 'year' || titleMonth)) return interpretations[0].dates;

  const getDistanceDays = ({ dates }) => Math.abs(countDaysBetween(today, dates.find(Boolean) ?? today));
  const [nearest] = [...interpretations].sort(
    (first, second) => getDistanceDays(first) - getDistanceDays(second),
  );
  const answer = questionnaire.askQuestion({
    id: `${kind}:${sectionId}`,
    kind,
    options: interpretations.map(({ value, dates }) => ({ value, date: dates.find(Boolean) })),
    suggestedValue: nearest.value,
  });
  return (interpretations.find(({ value }) => value === answer) ?? nearest).dates;
}
