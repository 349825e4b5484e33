import { useCallback, useContext, useSyncExternalStore } from "react";
import { createStore, type StoreApi, type UseBoundStore } from "zustand";
import { GateContext } from "./gate";

function useThroughGate<State, Slice>(store: StoreApi<State>, select: (state: State) => Slice): Slice {
  const gate = useContext(GateContext);
  const subscribe = useCallback(
    (listener: () => void) => store.subscribe(() => gate.tell(listener)),
    [store, gate],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

const whole = <State>(state: State): State => state;

/** zustand's `create`, for state that several screens show. A screen that is out of sight is not redrawn for it. */
export function createScreenStore<State>(initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = createStore(initial);
  const useSlice = (select: (state: State) => unknown = whole): unknown => useThroughGate(store, select);
  return Object.assign(useSlice, store) as UseBoundStore<StoreApi<State>>;
}
