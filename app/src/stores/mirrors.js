import { create } from "zustand";

// The engine holds the truth. These stores copy it for the screens to draw.
export const useSession = create(() => ({ phase: "loading", user: null }));
export const useAlarm = create(() => ({ current: null }));
export const useFixes = create(() => ({ latest: null }));
export const useRecorder = create(() => ({ route: null }));
export const useRoutes = create(() => ({ list: null }));

export function mirror(store, source) {
  const copy = () => store.setState(source.getState(), true);
  copy();
  source.subscribe(copy);
}
