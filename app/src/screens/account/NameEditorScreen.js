import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useServices, useSession } from '../../contexts/ServicesContext.js';
import { t } from '../../i18n/index.js';
import { DisplayNameField } from './AccountFields.js';
import { AccountFormScreen } from './AccountFormScreen.js';
import { nameFormSchema } from './formSchemas.js';

export function NameEditorScreen() {
  const { session } = useServices();
  const { displayName } = useSession().user;
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { displayName } });

  async function saveName(api, fields) {
    const { user } = await api.request('PATCH', '/account', fields);
    await session.updateUser(user);
  }

  return (
    <AccountFormScreen
      title={t('account.nameEditor.title')}
      form={form}
      successMessage={t('account.nameEditor.success')}
      onSave={saveName}
    >
      <DisplayNameField control={form.control} returnKeyType="done" autoFocus />
    </AccountFormScreen>
  );
}
