import { create } from "zustand";

/** A hint for the screens. Nothing waits for it before sending. */
export const useConnectivity = create(() => ({ isOnline: true, changedAt: 0 }));
