import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { Button } from '../../components/Button.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useSession } from '../../contexts/ServicesContext.js';
import { useEditorCompletion } from '../../hooks/useEditorCompletion.js';
import { t } from '../../i18n/index.js';
import { setFormError } from './errorTexts.js';

/** An editor whose `form` is saved on the server, by `onSave(api, fields)`. */
export function AccountFormScreen({ title, form, successMessage, onSave, children }) {
  const navigation = useNavigation();
  const { api } = useSession();
  const { showSnackbar } = useFeedback();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control: form.control });
  const { finishEditing } = useEditorCompletion(isDirty);

  async function saveFields(fields) {
    try {
      await onSave(api, fields);
      showSnackbar({ message: successMessage });
      return true;
    } catch (error) {
      setFormError(form, error);
      return false;
    }
  }

  const submitForm = form.handleSubmit((fields) => finishEditing(() => saveFields(fields)));

  return (
    <Screen
      header={
        <ScreenHeader title={title} exit="close">
          <Button
            loading={isSubmitting}
            disabled={isSubmitting || isSubmitSuccessful}
            onPress={api ? submitForm : () => navigation.navigate('SignIn')}
          >
            {t('common.save')}
          </Button>
        </ScreenHeader>
      }
    >
      {errors.root && <Notice severity="error" message={errors.root.message} />}
      {children}
    </Screen>
  );
}
