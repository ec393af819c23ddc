import { findAbsenceKind } from '../absenceLabels.js';
import { EntryError } from '../errors.js';
import { foldText } from './text.js';

const MAX_QUESTION_COUNT = 60;

// Template options have a prefix, because a template's id may equal one of these values.
const FIXED_OPTIONS = ['off', 'vacation', 'sick', 'allDay'].map((value) => ({ value }));

const SUGGESTION_PATTERNS = {
  off: /^(o|x|r|0|do|free)$/,
  vacation: /^(al|a\/l|v|vac|h|hol|holiday|leave)$/,
  sick: /^(sl|s\/l)$/,
};

function suggestValue(code, templateOptions) {
  const templateOption = templateOptions.find(({ shiftTemplate }) => {
    const label = foldText(shiftTemplate.label);
    const initials = label.replace(/(\S)\S*\s*/g, '$1');
    return label.startsWith(code) || code.startsWith(label) || initials === code;
  });
  const fixedValue = Object.keys(SUGGESTION_PATTERNS).find((value) => SUGGESTION_PATTERNS[value].test(code));
  return templateOption?.value ?? fixedValue;
}

/**
 * Returns the meaning of a shift code as `{ value, shiftTemplate? }`. It asks unless the code is a
 * template's label or a plain word for an absence, and returns `undefined` until there is an answer.
 */
export function resolveCode(codeText, { shiftTemplates, questionnaire }) {
  const code = foldText(codeText);
  const templateOptions = shiftTemplates.map((shiftTemplate) => ({
    value: `template:${shiftTemplate.id}`,
    shiftTemplate,
  }));
  const namedOptions = templateOptions.filter(({ shiftTemplate }) => foldText(shiftTemplate.label) === code);
  if (namedOptions.length === 1) return namedOptions[0];
  const absenceKind = findAbsenceKind(code);
  if (absenceKind) return { value: absenceKind };

  const id = `code:${code}`;
  const questions = questionnaire.listQuestions();
  if (questions.length >= MAX_QUESTION_COUNT && questions.every((question) => question.id !== id)) {
    throw new EntryError('unknownCode', codeText);
  }
  const options = [...templateOptions, ...FIXED_OPTIONS];
  const suggestedValue = suggestValue(code, templateOptions);
  const answer = questionnaire.askQuestion({ id, kind: 'code', text: codeText, options, suggestedValue });
  return options.find(({ value }) => value === answer);
}
