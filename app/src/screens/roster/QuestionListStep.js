import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { AddRow } from '../../components/AddRow.js';
import { Button } from '../../components/Button.js';
import { IconTile } from '../../components/IconTile.js';
import { RowGroup } from '../../components/Section.js';
import { SelectRow } from '../../components/SelectRow.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { t } from '../../i18n/index.js';
import { ImportStepLayout } from './ImportStepLayout.js';
import { OptionTile } from './OptionTile.js';
import { describeOption, describeQuestion } from './questionTexts.js';

/** Asks all `questions` of one kind together, with the suggested answers filled in. */
export function QuestionListStep({ questions, exit, sourceRows, onSubmit }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatTimeRange } = useTimeFormat();
  const [selectedValues, setSelectedValues] = useState({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const getValue = ({ id, answer, suggestedValue }) => selectedValues[id] ?? answer ?? suggestedValue;

  function submitAnswers() {
    setIsSubmitted(true);
    if (questions.every(getValue)) {
      onSubmit(Object.fromEntries(questions.map((question) => [question.id, getValue(question)])));
    }
  }

  function renderQuestion(question) {
    const options = question.options.map((option) => ({
      value: option.value,
      left: <OptionTile option={option} />,
      ...describeOption(question, option, formatTimeRange),
    }));
    const selectedOption = options.find(({ value }) => value === getValue(question));
    return (
      <SelectRow
        key={question.id}
        left={selectedOption?.left ?? <IconTile icon="help" color={colors.tertiary} />}
        title={question.text}
        subtitle={selectedOption?.subtitle}
        placeholder={t('roster.questions.choose')}
        error={isSubmitted && !selectedOption ? t('roster.questions.required') : undefined}
        options={options}
        value={getValue(question)}
        onChange={(value) => setSelectedValues({ ...selectedValues, [question.id]: value })}
      />
    );
  }

  const { title, hint } = describeQuestion(questions[0]);
  const continueButton = <Button onPress={submitAnswers}>{t('roster.questions.continue')}</Button>;
  return (
    <ImportStepLayout title={title} hint={hint} exit={exit} footer={continueButton}>
      <RowGroup>
        {questions.map(renderQuestion)}
        {questions[0].kind === 'code' && (
          <AddRow
            title={t('roster.questions.code.newShift')}
            subtitle={t('roster.questions.code.newShiftHint')}
            onPress={() => navigation.navigate('ShiftTemplateEditor', {})}
          />
        )}
      </RowGroup>
      {sourceRows}
    </ImportStepLayout>
  );
}
