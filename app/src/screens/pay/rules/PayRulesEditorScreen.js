import { createPayFormSchema, createPutChange, getWeekRange, toPayFormValues } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { DeleteButton } from '../../../components/DeleteButton.js';
import { EditorScreen } from '../../../components/EditorScreen.js';
import { Footnote } from '../../../components/Footnote.js';
import { MissingRecordScreen } from '../../../components/MissingRecordScreen.js';
import { useClock } from '../../../contexts/ClockContext.js';
import { useRecord } from '../../../contexts/StoreContext.js';
import { useCommit } from '../../../hooks/useCommit.js';
import { useEditorCompletion } from '../../../hooks/useEditorCompletion.js';
import { t } from '../../../i18n/index.js';
import { OvertimeFields } from './OvertimeFields.js';
import { RateFields } from './RateFields.js';
import { useCurrencies } from './useCurrencies.js';

function resolvePayRules(values, context, options) {
  return zodResolver(createPayFormSchema(values))(values, context, options);
}

/** The route's params are `{ calendarId }`. */
export function PayRulesEditorScreen({ route }) {
  const calendar = useRecord('calendars', route.params.calendarId);
  if (!calendar)
    return <MissingRecordScreen screenTitle={t('pay.settings.title')} title={t('pay.rules.missing')} />;
  return <PayRulesEditor calendar={calendar} />;
}

function PayRulesEditor({ calendar }) {
  const commit = useCommit();
  const { today, weekStart } = useClock();
  const [currency] = useCurrencies();
  const overtimeWindowStartDate = getWeekRange(today, weekStart).startDate;
  const { control, formState, handleSubmit } = useForm({
    resolver: resolvePayRules,
    defaultValues: toPayFormValues(calendar.payRules, { currency, overtimeWindowStartDate }),
  });
  const { isFinishing, finishEditing } = useEditorCompletion(formState.isDirty);

  function storePayRules(payRules, message) {
    const planChanges = () => [createPutChange('calendars', { ...calendar, payRules })];
    return finishEditing(() => commit(planChanges, { message, canUndo: true }));
  }

  return (
    <EditorScreen
      title={t('pay.rules.title', { name: calendar.name })}
      isSaveDisabled={isFinishing}
      onSave={handleSubmit((payRules) => storePayRules(payRules, t('pay.rules.saved')))}
    >
      <RateFields control={control} />
      <OvertimeFields control={control} />
      <Footnote icon="information-outline">{t('pay.rules.holidayHint')}</Footnote>
      {calendar.payRules && (
        <DeleteButton disabled={isFinishing} onPress={() => storePayRules(null, t('pay.rules.removed'))}>
          {t('pay.rules.remove')}
        </DeleteButton>
      )}
    </EditorScreen>
  );
}
