// The users' words for the questions that a file raises.
import { truncateText } from '@daymoon/domain';

import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';

const MAX_QUOTED_LENGTH = 60;

/** A file can raise many questions of these kinds, so each kind is asked as one list. */
export function isListedQuestion({ kind }) {
  return kind === 'code' || kind === 'timeRange';
}

/** Returns `{ title, hint, label }`; `label` names the answer in the preview. */
export function describeQuestion({ kind, role, text = '' }) {
  const key = `roster.questions.${kind}`;
  const roleKey = role ? `${key}.roles.${role}` : key;
  const values = { text: truncateText(text, MAX_QUOTED_LENGTH) };
  return {
    title: t(`${roleKey}.title`, values),
    hint: t(`${key}.hint`, values),
    label: t(`${roleKey}.label`),
  };
}

const getOptionText = (kind, value) => t(`roster.questions.${kind}.options.${value}`);

const describeStartDate = (date) =>
  date && t('roster.questions.startsOn', { date: formatDate(date, 'weekdayDayMonth') });

function describeColumnOption(kind, { value, label, examples }) {
  if (!examples) return { title: getOptionText(kind, value) };
  const title = label || t(`roster.questions.${kind}.untitled`, { number: value + 1 });
  return { title, subtitle: examples.join(', ') };
}

const OPTION_DESCRIBERS = {
  sheet: ({ label }) => ({ title: label }),
  person: ({ label }) => ({ title: label ?? getOptionText('person', 'everyone') }),
  column: (option) => describeColumnOption('column', option),
  columnGroup: (option) => describeColumnOption('columnGroup', option),
  midnightRange: ({ value }) => ({ title: getOptionText('midnightRange', value) }),
  dateOrder: ({ value, date }) => ({
    title: getOptionText('dateOrder', value),
    subtitle: date ? formatDate(date, 'weekdayDayMonthYear') : t('roster.questions.dateOrder.invalid'),
  }),
  month: ({ value, date }) => ({ title: formatDate(value, 'monthYear'), subtitle: describeStartDate(date) }),
  year: ({ value, date }) => ({ title: value, subtitle: describeStartDate(date) }),
  timeZone: ({ value, timeZone }) => ({
    title: getOptionText('timeZone', value),
    subtitle: timeZone?.replaceAll('_', ' '),
  }),
  timeRange: ({ startTime, endTime }, formatTimeRange) => ({
    title: formatTimeRange(startTime, endTime),
    subtitle: endTime <= startTime ? t('roster.questions.timeRange.endsNextDay') : undefined,
  }),
  code: ({ value, shiftTemplate }, formatTimeRange) =>
    shiftTemplate
      ? {
          title: shiftTemplate.label,
          subtitle: formatTimeRange(shiftTemplate.startTime, shiftTemplate.endTime),
        }
      : { title: getOptionText('code', value) },
};

/** Returns `{ title, subtitle? }` for one of the question's options. */
export function describeOption({ kind }, option, formatTimeRange) {
  return OPTION_DESCRIBERS[kind](option, formatTimeRange);
}
