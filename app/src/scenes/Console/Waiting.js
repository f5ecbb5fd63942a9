import { SECOND } from "@mountain-rescue/core/time";
import { createContext, useContext, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { joinFacts, nameOf } from "./describe";
import useQueue from "./useQueue";
import useReportSeen from "./useReportSeen";

const LONG_ENOUGH_TO_READ_MS = 2 * SECOND;

const WaitingContext = createContext(null);

/** `{id, title, names}` for what is ringing besides the case in hand, if anything. */
export const useWaiting = () => useContext(WaitingContext);

/** The newest of `alarms`, after each that no console has shown has had its turn. */
function useInTurn(alarms) {
  const [turn, setTurn] = useState(null);
  const alarm =
    alarms.find(({ id }) => id === turn?.id) ??
    alarms.findLast(({ status }) => status === "sent") ??
    alarms.at(-1);
  if (alarm?.status === "sent" && alarm.id !== turn?.id) {
    setTurn({ id: alarm.id });
  }

  useEffect(() => {
    if (!turn) return;
    const timer = setTimeout(() => setTurn(null), LONG_ENOUGH_TO_READ_MS);
    return () => clearTimeout(timer);
  }, [turn]);
  return alarm;
}

/**
 * Picks the alarms to name wherever the operator is looking: the most urgent,
 * and every new one, whose row may be far below the fold.
 */
export default function Waiting({ shownId, children }) {
  const { t } = useTranslation("console");
  const [first, ...others] = useQueue(({ ringing }) => ringing).filter(
    ({ id }) => id !== shownId,
  );
  const newcomer = useInTurn(
    others.filter(({ attention }) => attention === "unacknowledged"),
  );
  useReportSeen([first, newcomer]);

  const waiting = first && {
    id: first.id,
    title: joinFacts(
      t(`attention.${first.attention}`),
      others.length > 0 && t("moreWaiting", { count: others.length }),
    ),
    names: joinFacts(
      nameOf(first.caller),
      newcomer && t("alsoNew", { name: nameOf(newcomer.caller) }),
    ),
  };
  return <WaitingContext value={waiting}>{children}</WaitingContext>;
}
