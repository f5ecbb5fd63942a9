import { create } from "zustand";

export const useToast = create(() => ({ message: null, clearance: 0 }));

export const showToast = (message) => useToast.setState({ message });

/** Keeps the toast above a bar of this height at the foot of the screen. */
export const raiseToast = (clearance) => useToast.setState({ clearance });
