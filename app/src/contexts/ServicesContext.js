import { createContext, useContext, useSyncExternalStore } from 'react';

export const ServicesContext = createContext(null);

/** Returns the result of `getServices`. */
export function useServices() {
  return useContext(ServicesContext);
}

export function useObservable({ subscribe, getState }) {
  return useSyncExternalStore(subscribe, getState);
}

/** Returns the state of `createSession`. */
export function useSession() {
  return useObservable(useServices().session);
}
