import { PERIOD_FLOWS, periodRangeFormSchema } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { t } from '../../i18n/index.js';
import { FlowField } from './FlowField.js';
import { LogEditorScreen } from './LogEditorScreen.js';
import { PeriodRangeField } from './PeriodRangeField.js';
import { usePeriodLogActions } from './usePeriodLogActions.js';

export function PastPeriodScreen() {
  const { saveRange } = usePeriodLogActions();
  const form = useForm({
    resolver: zodResolver(periodRangeFormSchema),
    defaultValues: { range: null, flow: 'medium' },
  });

  return (
    <LogEditorScreen title={t('tracking.pastPeriod.title')} form={form} onSave={saveRange}>
      <PeriodRangeField control={form.control} />
      <FlowField control={form.control} flows={PERIOD_FLOWS} />
    </LogEditorScreen>
  );
}
