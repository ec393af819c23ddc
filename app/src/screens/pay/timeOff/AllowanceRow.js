import { allowanceFormSchema } from '@daymoon/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button.js';
import { ListRow } from '../../../components/ListRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { FormTextField } from '../../../components/TextField.js';
import { useUpdateSettings } from '../../../hooks/useCommit.js';
import { t } from '../../../i18n/index.js';

/** Shows the yearly allowance, which is `null` when there is none, and edits it in a sheet. */
export function AllowanceRow({ allowanceDays }) {
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(allowanceFormSchema) });

  function openSheet() {
    reset({ timeOffAllowanceDays: String(allowanceDays ?? '') });
    setIsOpen(true);
  }

  const saveAllowance = handleSubmit((fields) => {
    setIsOpen(false);
    return updateSettings(fields);
  });

  return (
    <>
      <ListRow
        icon="calendar-star"
        title={t('pay.overview.allowance')}
        value={
          allowanceDays === null
            ? t('pay.overview.noAllowance')
            : t('common.dayCount', { count: allowanceDays })
        }
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={t('pay.overview.allowance')}
        onClose={() => setIsOpen(false)}
        footer={<Button onPress={saveAllowance}>{t('common.save')}</Button>}
      >
        <FormTextField
          control={control}
          name="timeOffAllowanceDays"
          label={t('pay.overview.allowanceField')}
          hint={t('pay.overview.allowanceHint')}
          errorText={t('pay.overview.allowanceError')}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          onSubmitEditing={saveAllowance}
        />
      </Sheet>
    </>
  );
}
