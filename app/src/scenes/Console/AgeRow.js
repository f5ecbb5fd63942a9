import { MINUTE } from "@mountain-rescue/core/time";

import FactRow from "~/components/FactRow";

import { timeAndAge } from "./describe";
import useServerNow from "./useServerNow";

const OLD_AFTER_MS = 5 * MINUTE;

/** A fact that is a time, turning amber as it grows old. */
export default function AgeRow({ at, ...props }) {
  const now = useServerNow();
  const isOld = now - Date.parse(at) > OLD_AFTER_MS;
  return (
    <FactRow
      value={timeAndAge(at, now)}
      tone={isOld ? "warning" : undefined}
      {...props}
    />
  );
}
