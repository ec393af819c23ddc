// The fields of the account forms. Each takes the props of `FormTextField`.
import { MAX_PASSWORD_LENGTH, MAX_TITLE_LENGTH, MIN_PASSWORD_LENGTH } from '@daymoon/domain';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { TextInput } from 'react-native-paper';

import { FormTextField } from '../../components/TextField.js';
import { t } from '../../i18n/index.js';

const PASSWORD_LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

/** Shows `invalidText` for a validation error. An error from `setFormError` has no `type` and keeps its message. */
function AccountField({ control, name, invalidText, ...props }) {
  const { errors } = useFormState({ control, name });
  return (
    <FormTextField
      control={control}
      name={name}
      errorText={errors[name]?.type && invalidText}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField(props) {
  return (
    <AccountField
      name="displayName"
      label={t('account.fields.name')}
      hint={t('account.fields.nameHint')}
      invalidText={t('account.fields.nameInvalid', { max: MAX_TITLE_LENGTH })}
      icon="account-outline"
      autoCapitalize="words"
      autoComplete="name"
      {...props}
    />
  );
}

export function EmailField(props) {
  return (
    <AccountField
      name="email"
      label={t('account.fields.email')}
      invalidText={t('account.fields.emailInvalid')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      // iOS offers and saves passwords only for a field that is marked as the user name.
      textContentType="username"
      {...props}
    />
  );
}

export function RecoveryCodeField(props) {
  return (
    <AccountField
      name="recoveryCode"
      label={t('account.fields.recoveryCode')}
      invalidText={t('account.fields.recoveryCodeInvalid')}
      icon="key-outline"
      autoCapitalize="characters"
      autoComplete="off"
      {...props}
    />
  );
}

export function PasswordField(props) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <AccountField
      invalidText={t('account.fields.passwordInvalid')}
      icon="lock-outline"
      autoComplete="current-password"
      secureTextEntry={!isVisible}
      right={
        <TextInput.Icon
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={t(isVisible ? 'account.fields.hidePassword' : 'account.fields.showPassword')}
          forceTextInputFocus={false}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <PasswordField
      hint={t('account.fields.newPasswordHint', PASSWORD_LIMITS)}
      invalidText={t('account.fields.newPasswordInvalid', PASSWORD_LIMITS)}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH}; maxlength: ${MAX_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}

/** Returns the props that make a field's return key focus the field `name` of `form`. */
export function getNextFieldProps(form, name) {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(name) };
}
