import FactRow from "~/components/FactRow";

import { isOld, timeAndAge } from "./describe";
import useServerNow from "./useServerNow";

/** A fact that is a time, turning amber as it grows old. */
export default function AgeRow({ at, ...props }) {
  const now = useServerNow();
  return (
    <FactRow
      value={timeAndAge(at, now)}
      tone={isOld(at, now) ? "warning" : undefined}
      {...props}
    />
  );
}
