import { useNavigation } from '@react-navigation/native';

import { useStore } from '../contexts/StoreContext.js';

const EDITOR_ROUTES_BY_COLLECTION = { calendars: 'CalendarEditor', shiftTemplates: 'ShiftTemplateEditor' };

/** Returns `openEditor(onCreated)`. On return from the editor, `onCreated` gets the saved record. */
export function useRecordCreation(collection) {
  const navigation = useNavigation();
  const store = useStore();

  return function openEditor(onCreated) {
    const previousRecordsById = store.getSnapshot(collection).getRecordsById();
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      const record = store.getRecords(collection).findLast(({ id }) => !previousRecordsById.has(id));
      if (record) onCreated(record);
    });
    navigation.navigate(EDITOR_ROUTES_BY_COLLECTION[collection]);
  };
}
