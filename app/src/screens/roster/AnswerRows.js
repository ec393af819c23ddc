import { ExpandableRows } from '../../components/ExpandableRows.js';
import { ListRow } from '../../components/ListRow.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { joinDetails } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { describeOption, describeQuestion, isListedQuestion } from './questionTexts.js';

/** Shows how the file was read, also by remembered answers, and lets the user answer again. */
export function AnswerRows({ questions, onReopenQuestion }) {
  const { formatTimeRange } = useTimeFormat();
  const listSameKind = (question) => questions.filter(({ kind }) => kind === question.kind);

  function formatAnswer(question) {
    const option = question.options.find(({ value }) => value === question.answer);
    return describeOption(question, option, formatTimeRange).title;
  }

  function renderQuestion(question) {
    const answers = isListedQuestion(question)
      ? listSameKind(question).map((listedQuestion) =>
          t('roster.preview.answer', { text: listedQuestion.text, meaning: formatAnswer(listedQuestion) }),
        )
      : [formatAnswer(question)];
    return (
      <ListRow
        key={question.id}
        title={describeQuestion(question).label}
        subtitle={joinDetails(answers)}
        onPress={() => onReopenQuestion(question.id)}
      />
    );
  }

  return (
    <ExpandableRows
      title={t('roster.preview.answers')}
      items={questions.filter(
        (question) => !isListedQuestion(question) || question === listSameKind(question)[0],
      )}
      renderItem={renderQuestion}
    />
  );
}
