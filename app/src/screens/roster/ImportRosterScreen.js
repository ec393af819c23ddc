import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { AnswerRows } from './AnswerRows.js';
import { ChooseFileStep } from './ChooseFileStep.js';
import { FileRow } from './FileRow.js';
import { PreviewStep } from './PreviewStep.js';
import { ProgressStep } from './ProgressStep.js';
import { QuestionListStep } from './QuestionListStep.js';
import { QuestionStep } from './QuestionStep.js';
import { isListedQuestion } from './questionTexts.js';
import { useImportTarget } from './useImportTarget.js';
import { useRosterFile } from './useRosterFile.js';

/** Lists the questions of the steps before the one that asks `question`. */
function listEarlierQuestions(questions, question) {
  const earlierQuestions = questions.slice(0, questions.indexOf(question));
  return earlierQuestions.filter(({ kind }) => !isListedQuestion(question) || kind !== question.kind);
}

export function ImportRosterScreen() {
  const { fileName, roster, progress, error, chooseFile, cancelImport, addAnswers } = useRosterFile();
  const { target, updateTarget } = useImportTarget();
  const [reopenedQuestionId, setReopenedQuestionId] = useState(null);
  const reopenedQuestion = roster?.questions.find(({ id }) => id === reopenedQuestionId);

  // Back leaves a reopened question, not the import.
  usePreventRemove(Boolean(reopenedQuestion), () => setReopenedQuestionId(null));

  function submitAnswers(answers) {
    setReopenedQuestionId(null);
    addAnswers(answers);
  }

  function chooseOtherFile() {
    setReopenedQuestionId(null);
    chooseFile();
  }

  if (progress !== null) {
    return <ProgressStep fileName={fileName} progress={progress} onCancel={cancelImport} />;
  }
  if (!roster) return <ChooseFileStep error={error} onChooseFile={chooseFile} />;

  const { questions, ambiguities } = roster;
  const question = reopenedQuestion ?? ambiguities[0];
  const earlierQuestions = question ? listEarlierQuestions(questions, question) : questions;
  const sourceRows = (
    <>
      <AnswerRows questions={earlierQuestions} onReopenQuestion={setReopenedQuestionId} />
      <FileRow fileName={fileName} onChange={chooseOtherFile} />
    </>
  );
  if (!question) {
    return (
      <PreviewStep
        roster={roster}
        target={target}
        sourceRows={sourceRows}
        onChangeTarget={updateTarget}
        onChangeFile={chooseOtherFile}
      />
    );
  }

  const stepProps = { exit: reopenedQuestion ? 'back' : 'close', sourceRows, onSubmit: submitAnswers };
  return isListedQuestion(question) ? (
    <QuestionListStep
      key={question.kind}
      questions={questions.filter(({ kind }) => kind === question.kind)}
      {...stepProps}
    />
  ) : (
    <QuestionStep key={question.id} question={question} {...stepProps} />
  );
}
