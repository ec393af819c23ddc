/**
 * Records the questions that a file raises and looks up their answers in `answers`, an object of
 * option values by question id. A question is `{ id, kind, options, suggestedValue?, … }`, and each
 * option has a `value`.
 */
export function createQuestionnaire(answers) {
  const questionsById = new Map();

  /** Returns the answer, or `undefined` if there is none or it is not among the options. */
  function askQuestion(question) {
    if (!questionsById.has(question.id)) {
      const answer = question.options.find(({ value }) => value === answers[question.id])?.value;
      questionsById.set(question.id, { ...question, answer });
    }
    return questionsById.get(question.id).answer;
  }

  function getGivenAnswer(questionId) {
    return answers[questionId];
  }

  function listQuestions() {
    return [...questionsById.values()];
  }

  function listAmbiguities() {
    return listQuestions().filter(({ answer }) => answer === undefined);
  }

  return { askQuestion, getGivenAnswer, listQuestions, listAmbiguities };
}

/** Returns the answers that also hold for a later file. A month, year or sheet holds for one file only. */
export function getReusableAnswers(questions) {
  const reusableQuestions = questions.filter(({ kind }) => !['month', 'year', 'sheet'].includes(kind));
  return Object.fromEntries(reusableQuestions.map(({ id, answer }) => [id, answer]));
}
