import { t } from '../../i18n/index.js';
import { ApiError } from '../../services/api/createApiClient.js';

const FIELD_NAMES_BY_ERROR_CODE = {
  email_taken: 'email',
  invalid_credentials: 'password',
  invalid_recovery_code: 'recoveryCode',
  wrong_password: 'currentPassword',
};

/** An error that does not come from the API comes from the device's storage or keychain. */
export function getErrorText(error) {
  if (!(error instanceof ApiError)) return t('account.deviceError');
  if (error.code === 'rate_limited') {
    return t('account.rateLimited', { count: Math.ceil((error.retryAfterSeconds ?? 60) / 60) });
  }
  return t('account.apiErrors')[error.code] ?? t('account.serverError');
}

/** Shows a failed request under the field that caused it, or else as the form's `root` error. */
export function setFormError(form, error) {
  form.setError(FIELD_NAMES_BY_ERROR_CODE[error.code] ?? 'root', { message: getErrorText(error) });
}
