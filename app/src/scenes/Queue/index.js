import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import useOpen from "~/scenes/Console/useOpen";
import usePanes from "~/scenes/Console/usePanes";

import QueueList from "./QueueList";

export default function Queue({ navigation }) {
  const { t } = useTranslation("console");
  const { isQueueBeside } = usePanes();
  const open = useOpen(navigation);
  // Under a case the list is not drawn, so that it reports nothing as seen.
  if (!useIsFocused()) return null;

  return isQueueBeside ? (
    <EmptyState
      icon="headset"
      title={t("queue.noCase")}
      message={t("queue.noCaseHelp")}
    />
  ) : (
    <QueueList onOpen={open} />
  );
}
