import { parseSearchTerms } from '@daymoon/domain';
import { useState } from 'react';

import { ExpandableRows } from '../../components/ExpandableRows.js';
import { OptionRow } from '../../components/OptionRow.js';
import { SecondaryText } from '../../components/SecondaryText.js';
import { TextField } from '../../components/TextField.js';
import { useTimeFormat } from '../../hooks/useTimeFormat.js';
import { t } from '../../i18n/index.js';
import { ImportStepLayout } from './ImportStepLayout.js';
import { describeOption, describeQuestion } from './questionTexts.js';

const VISIBLE_OPTION_COUNT = 12;

function matchesQuery(text, query) {
  const words = parseSearchTerms(text);
  return parseSearchTerms(query).every((term) => words.some((word) => word.includes(term)));
}

/** Asks one question. A tap on an option answers it. */
export function QuestionStep({ question, exit, sourceRows, onSubmit }) {
  const { formatTimeRange } = useTimeFormat();
  const [query, setQuery] = useState('');
  const { title, hint } = describeQuestion(question);
  const options = question.options
    .map((option) => ({ value: option.value, ...describeOption(question, option, formatTimeRange) }))
    .filter((option) => matchesQuery(option.title, query));

  return (
    <ImportStepLayout title={title} hint={hint} exit={exit}>
      {question.options.length > VISIBLE_OPTION_COUNT && (
        <TextField
          label={t('roster.questions.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
        />
      )}
      {options.length === 0 && (
        <SecondaryText variant="bodyMedium">{t('roster.questions.noMatch')}</SecondaryText>
      )}
      <ExpandableRows
        items={options}
        initialCount={VISIBLE_OPTION_COUNT}
        renderItem={({ value, ...texts }) => (
          <OptionRow
            key={value}
            isSelected={value === question.answer}
            onPress={() => onSubmit({ [question.id]: value })}
            {...texts}
          />
        )}
      />
      {sourceRows}
    </ImportStepLayout>
  );
}
