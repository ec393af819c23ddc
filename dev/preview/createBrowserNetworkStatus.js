import { createObservable } from '../../app/src/services/createObservable.js';

export function createBrowserNetworkStatus() {
  const { getState, updateState, subscribe } = createObservable({ isOnline: true });
  window.addEventListener('online', () => updateState({ isOnline: true }));
  window.addEventListener('offline', () => updateState({ isOnline: false }));
  return { getState, subscribe };
}
