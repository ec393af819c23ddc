import { SETTINGS_ID } from '@daymoon/domain';
import { createContext, useContext, useSyncExternalStore } from 'react';

export const StoreContext = createContext(null);

export function useStore() {
  return useContext(StoreContext);
}

export function useSnapshot(collection) {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => store.getSnapshot(collection));
}

/** Returns the collection's records without tombstones, in creation order. */
export function useRecords(collection) {
  return useSnapshot(collection).getRecords();
}

export function useRecordsById(collection) {
  return useSnapshot(collection).getRecordsById();
}

/** Returns `undefined` for an unknown or deleted record. */
export function useRecord(collection, id) {
  const store = useStore();
  return useSyncExternalStore(store.subscribe, () => store.getRecord(collection, id));
}

export function useSettings() {
  return useRecord('settings', SETTINGS_ID);
}
