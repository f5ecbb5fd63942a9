import { useTranslation } from "react-i18next";

import Dialog from "~/components/Dialog";

import useQueue from "./useQueue";
import { useWaiting } from "./Waiting";

/** On a phone a dialog covers the console's red bars, so it repeats them. */
export default function ConsoleDialog({ problem, ...props }) {
  const { t } = useTranslation("console");
  const isDead = useQueue(({ dead }) => dead);
  const waiting = useWaiting();
  const lines = [
    problem || (isDead && t("dead.inDialog")),
    waiting && `${waiting.title}: ${waiting.names}`,
  ];
  return <Dialog problem={lines.filter(Boolean).join("\n")} {...props} />;
}
