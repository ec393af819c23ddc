// A line is `{ kind, minutes, rateMinorUnits, multiplier, amountMinorUnits }`.
import { groupBy, sumBy } from '../collections.js';
import { isDateInRange } from '../time/dates.js';
import { calculateAmount } from './money.js';
import { listShiftMinutes } from './shiftMinutes.js';

/** The field of the pay rules that holds the hourly rate of each kind of line, in display order. */
const RATE_FIELDS_BY_KIND = {
  standard: 'hourlyRateMinorUnits',
  holiday: 'hourlyRateMinorUnits',
  overtime: 'hourlyRateMinorUnits',
  night: 'nightPremiumMinorUnits',
  weekend: 'weekendPremiumMinorUnits',
  timeOff: 'hourlyRateMinorUnits',
};
const LINE_KINDS = Object.keys(RATE_FIELDS_BY_KIND);

const sumMinutes = (lines) => sumBy(lines, ({ minutes }) => minutes);
const sumAmounts = (lines) => sumBy(lines, ({ amountMinorUnits }) => amountMinorUnits);

function compareKinds(first, second) {
  return LINE_KINDS.indexOf(first.kind) - LINE_KINDS.indexOf(second.kind);
}

/** Multipliers do not compound: overtime takes the higher one. A multiplier of 0 marks an unpaid shift. */
function listShiftItems({ event, paidMinutes, overtimeMinutes, nightMinutes, weekendMinutes }, payRules) {
  const multiplier = event.payMultiplier ?? 1;
  if (multiplier === 0) return [];
  return [
    { kind: multiplier === 1 ? 'standard' : 'holiday', minutes: paidMinutes - overtimeMinutes, multiplier },
    {
      kind: 'overtime',
      minutes: overtimeMinutes,
      multiplier: Math.max(multiplier, payRules.overtimeMultiplier),
    },
    { kind: 'night', minutes: nightMinutes, multiplier: 1 },
    { kind: 'weekend', minutes: weekendMinutes, multiplier: 1 },
  ];
}

/** Merges the items of one kind and multiplier into a line, so that its amount is rounded once. */
function buildLines(items, payRules) {
  return [...groupBy(items, ({ kind, multiplier }) => `${kind}:${multiplier}`).values()]
    .map((group) => {
      const { kind, multiplier } = group[0];
      const line = {
        kind,
        minutes: sumMinutes(group),
        rateMinorUnits: payRules[RATE_FIELDS_BY_KIND[kind]],
        multiplier,
      };
      return { ...line, amountMinorUnits: calculateAmount(line) };
    })
    .filter(({ amountMinorUnits }) => amountMinorUnits > 0)
    .sort((first, second) => compareKinds(first, second) || first.multiplier - second.multiplier);
}

function buildCurrencyTotal(currency, lines) {
  const subtotals = [...groupBy(lines, ({ kind }) => kind)]
    .map(([kind, group]) => ({ kind, minutes: sumMinutes(group), amountMinorUnits: sumAmounts(group) }))
    .sort(compareKinds);
  return { currency, subtotals, amountMinorUnits: sumAmounts(lines) };
}

/** Lists `{ date, calendarId, paidMinutes }` for the shifts in `range` that paid time off replaced. */
export function listPaidTimeOff(events, range) {
  return events
    .filter(({ timeOffDetails }) => timeOffDetails?.isPaid)
    .flatMap(({ timeOffDetails }) => timeOffDetails.replacedShifts)
    .filter(({ date }) => isDateInRange(date, range));
}

/**
 * Estimates the gross pay of `range` from `records`, which is `{ events, calendars }`. Returns
 * - `calendarTotals`: `{ calendar, currency, lines, amountMinorUnits }` for each calendar that pays anything;
 * - `currencyTotals`: `{ currency, subtotals, amountMinorUnits }`, with a subtotal for each kind of line.
 */
export function estimatePay(records, range, weekStart) {
  const shiftMinutes = listShiftMinutes(records, range, weekStart);
  const paidTimeOff = listPaidTimeOff(records.events, range);

  function buildCalendarTotal(calendar) {
    const { id, payRules } = calendar;
    const shiftItems = shiftMinutes
      .filter(({ event }) => event.calendarId === id)
      .flatMap((minutes) => listShiftItems(minutes, payRules));
    const timeOffItems = paidTimeOff
      .filter(({ calendarId }) => calendarId === id)
      .map(({ paidMinutes }) => ({ kind: 'timeOff', minutes: paidMinutes, multiplier: 1 }));
    const lines = buildLines([...shiftItems, ...timeOffItems], payRules);
    return { calendar, currency: payRules.currency, lines, amountMinorUnits: sumAmounts(lines) };
  }

  const calendarTotals = records.calendars
    .filter(({ payRules }) => payRules)
    .map(buildCalendarTotal)
    .filter(({ lines }) => lines.length > 0);
  const currencyTotals = [...groupBy(calendarTotals, ({ currency }) => currency)].map(([currency, group]) =>
    buildCurrencyTotal(
      currency,
      group.flatMap(({ lines }) => lines),
    ),
  );
  return { calendarTotals, currencyTotals };
}
