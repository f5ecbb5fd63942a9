import { NOTE_MAX_LENGTH, lengthOf } from "@mountain-rescue/core/limits";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { useSession } from "~/stores";

import draftStorage from "./draftStorage";

const useDrafts = create(
  persist(() => ({}), {
    name: "console-drafts",
    storage: createJSONStorage(() => draftStorage),
  }),
);

const useEntries = create(() => ({}));

const useKey = (alarmId) => `${useSession(({ user }) => user?.id)}/${alarmId}`;

/**
 * `[text, setText]` for a dialog's own `field`. It is still there after the
 * operator has left the dialog to answer another alarm.
 */
export function useEntry(alarmId, field) {
  const key = `${useKey(alarmId)}/${field}`;
  return [
    useEntries((entries) => entries[key] ?? ""),
    (text) => useEntries.setState({ [key]: text }),
  ];
}

/**
 * The unsent note of a case. The note field and every dialog
 * share it, so text typed in a dialog that closes is still there to be sent.
 */
export function useDraft(alarmId) {
  const key = useKey(alarmId);
  const draft = useDrafts((drafts) => drafts[key] ?? "");
  const note = draft.trim();
  return {
    draft,
    note,
    excess: lengthOf(note) - NOTE_MAX_LENGTH,
    setDraft: (text) => useDrafts.setState({ [key]: text || undefined }),
    /** Forgets what was sent, and keeps whatever was typed while it went. */
    dropSent: () =>
      useDrafts.setState(({ [key]: now = "" }) => ({
        [key]: now.replace(draft, "").trimStart() || undefined,
      })),
  };
}

export const useHasDrafts = () =>
  useDrafts((drafts) => Object.values(drafts).some(Boolean));

export function discardDrafts() {
  useDrafts.setState({}, true);
  useEntries.setState({}, true);
}
