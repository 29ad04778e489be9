/** The interface that React's `useSyncExternalStore` consumes. */
export interface ObservableState<State> {
  getState(): State;
  subscribe(listener: () => void): () => void;
}

export function createObservableState<State extends object>(
  initialState: State,
): ObservableState<State> & { updateState(changes: Partial<State>): void } {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener());
    },
  };
}
