/** Returns immutable state with the `subscribe` and `getState` of `useSyncExternalStore`. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
