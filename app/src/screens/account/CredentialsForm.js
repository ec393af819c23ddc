import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { SPACING } from '../../constants/tokens.js';
import { useServices, useSession } from '../../contexts/ServicesContext.js';
import { t } from '../../i18n/index.js';
import { requestPasswordSignIn } from '../../services/session/accountRequests.js';
import {
  DisplayNameField,
  EmailField,
  getNextFieldProps,
  NewPasswordField,
  PasswordField,
  RecoveryCodeField,
} from './AccountFields.js';
import { setFormError } from './errorTexts.js';
import { CREDENTIALS_SCHEMAS_BY_MODE } from './formSchemas.js';

/** `mode` is `signIn`, `register` or `recover`. `flow` is the result of `useSignInFlow`. */
export function CredentialsForm({ mode, flow }) {
  const { session } = useServices();
  const { user } = useSession();
  const form = useForm({
    resolver: zodResolver(CREDENTIALS_SCHEMAS_BY_MODE[mode]),
    defaultValues: {
      displayName: '',
      email: user?.hasPassword ? user.email : '',
      recoveryCode: '',
      password: '',
    },
  });
  const { control, clearErrors, resetField, formState } = form;

  useEffect(() => {
    clearErrors();
    // A mistyped password from a failed sign-in must not become the new one.
    resetField('password');
  }, [mode, clearErrors, resetField]);

  const submitForm = form.handleSubmit((fields) =>
    flow
      .authenticate(() => requestPasswordSignIn(session, mode, fields))
      .catch((error) => setFormError(form, error)),
  );
  const passwordProps = {
    control,
    name: 'password',
    label: t(mode === 'recover' ? 'account.fields.newPassword' : 'account.fields.password'),
    returnKeyType: 'go',
    onSubmitEditing: submitForm,
  };

  return (
    <>
      {mode === 'register' && <DisplayNameField control={control} {...getNextFieldProps(form, 'email')} />}
      <EmailField
        control={control}
        {...getNextFieldProps(form, mode === 'recover' ? 'recoveryCode' : 'password')}
      />
      {mode === 'recover' && <RecoveryCodeField control={control} {...getNextFieldProps(form, 'password')} />}
      {mode === 'signIn' ? <PasswordField {...passwordProps} /> : <NewPasswordField {...passwordProps} />}
      {formState.errors.root && <Notice severity="error" message={formState.errors.root.message} />}
      <Button
        loading={formState.isSubmitting}
        disabled={flow.isBusy}
        onPress={submitForm}
        style={styles.button}
      >
        {t(`account.modes.${mode}`)}
      </Button>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.sm } });
