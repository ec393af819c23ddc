import { useNavigation } from '@react-navigation/native';

import { useStore } from '../../../contexts/StoreContext.js';

/** Returns `openTemplateEditor(onCreated)`. On return from the editor, `onCreated` gets the saved template. */
export function useTemplateCreation() {
  const navigation = useNavigation();
  const store = useStore();

  return function openTemplateEditor(onCreated) {
    const previousTemplatesById = store.getSnapshot('shiftTemplates').getRecordsById();
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      const template = store
        .getRecords('shiftTemplates')
        .findLast(({ id }) => !previousTemplatesById.has(id));
      if (template) onCreated(template);
    });
    navigation.navigate('ShiftTemplateEditor');
  };
}
