/** Holds an immutable state object, with the `subscribe` and `getState` that `useSyncExternalStore` takes. */
export function createObservable(initialState) {
  const listeners = new Set();
  let state = initialState;

  return {
    getState: () => state,
    updateState(fields) {
      state = { ...state, ...fields };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
