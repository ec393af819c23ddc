import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Notice } from '../../components/Notice.js';
import { t } from '../../i18n/index.js';
import { getNextFieldProps, NewPasswordField, PasswordField } from './AccountFields.js';
import { AccountFormScreen } from './AccountFormScreen.js';
import { passwordFormSchema } from './formSchemas.js';

export function PasswordEditorScreen() {
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  return (
    <AccountFormScreen
      title={t('account.passwordEditor.title')}
      form={form}
      successMessage={t('account.passwordEditor.success')}
      onSave={(api, fields) => api.request('PUT', '/account/password', fields)}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.fields.currentPassword')}
        autoFocus
        {...getNextFieldProps(form, 'newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('account.fields.newPassword')}
        returnKeyType="done"
      />
      <Notice severity="info" message={t('account.passwordEditor.notice')} />
    </AccountFormScreen>
  );
}
