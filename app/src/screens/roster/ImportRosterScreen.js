import { useState } from 'react';

import { ChooseFileStep } from './ChooseFileStep.js';
import { PreviewStep } from './PreviewStep.js';
import { ProgressStep } from './ProgressStep.js';
import { QuestionListStep } from './QuestionListStep.js';
import { isListedQuestion } from './questionTexts.js';
import { QuestionStep } from './QuestionStep.js';
import { useImportTarget } from './useImportTarget.js';
import { useRosterFile } from './useRosterFile.js';

export function ImportRosterScreen() {
  const { fileName, roster, progress, error, chooseFile, cancelImport, addAnswers } = useRosterFile();
  const { target, updateTarget } = useImportTarget();
  const [reopenedQuestionId, setReopenedQuestionId] = useState(null);

  function submitAnswers(answers) {
    setReopenedQuestionId(null);
    addAnswers(answers);
  }

  function chooseOtherFile() {
    setReopenedQuestionId(null);
    chooseFile();
  }

  if (progress !== null)
    return <ProgressStep fileName={fileName} progress={progress} onCancel={cancelImport} />;
  if (!roster) return <ChooseFileStep error={error} onChooseFile={chooseFile} />;

  const file = { name: fileName, onChange: chooseOtherFile };
  const question = roster.questions.find(({ id }) => id === reopenedQuestionId) ?? roster.ambiguities[0];
  if (question && isListedQuestion(question)) {
    const questions = roster.questions.filter(({ kind }) => kind === question.kind);
    return (
      <QuestionListStep key={question.kind} file={file} questions={questions} onSubmit={submitAnswers} />
    );
  }
  if (question)
    return <QuestionStep key={question.id} file={file} question={question} onSubmit={submitAnswers} />;
  return (
    <PreviewStep
      file={file}
      roster={roster}
      target={target}
      onChangeTarget={updateTarget}
      onReopenQuestion={setReopenedQuestionId}
    />
  );
}
