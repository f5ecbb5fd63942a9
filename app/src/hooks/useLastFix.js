import { SECOND } from "@mountain-rescue/core/time";

import { useFixes } from "~/stores";

import useNow from "./useNow";

const STALE_AFTER_MS = 30 * SECOND;

/** The newest fix with its age, without asking the phone for more. */
export default function useLastFix() {
  const now = useNow();
  const fix = useFixes((fixes) => fixes.latest);
  const ageMs = fix ? now - fix.timestamp : null;
  return { fix, ageMs, isStale: Boolean(fix) && ageMs > STALE_AFTER_MS };
}
