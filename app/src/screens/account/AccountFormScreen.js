import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { EditorScreen } from '../../components/EditorScreen.js';
import { Notice } from '../../components/Notice.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useSession } from '../../contexts/ServicesContext.js';
import { useEditorCompletion } from '../../hooks/useEditorCompletion.js';
import { setFormError } from './errorTexts.js';

/** An editor whose `form` is saved on the server, by `onSave(api, fields)`. */
export function AccountFormScreen({ title, form, successMessage, onSave, children }) {
  const navigation = useNavigation();
  const { api } = useSession();
  const { showSnackbar } = useFeedback();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const { isFinishing, finishEditing } = useEditorCompletion(isDirty);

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
    <EditorScreen
      title={title}
      isSaving={isSubmitting}
      isSaveDisabled={isFinishing}
      onSave={api ? submitForm : () => navigation.navigate('SignIn')}
    >
      {errors.root && <Notice severity="error" message={errors.root.message} />}
      {children}
    </EditorScreen>
  );
}
