import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import Loader from "~/components/Loader";
import useQueue from "~/scenes/Console/useQueue";

/** A quiet night and a dead feed must not look alike. */
export default function NoAlarms() {
  const { t } = useTranslation("console");
  const { open, dead } = useQueue((queue) => queue);
  if (dead) {
    return (
      <EmptyState
        icon="help-network"
        tone="danger"
        title={t("queue.unknown")}
        message={t("queue.unknownHelp")}
      />
    );
  }
  if (!open) return <Loader />;
  return (
    <EmptyState
      icon="check-circle-outline"
      tone="success"
      title={t("queue.empty")}
      message={t("queue.emptyHelp")}
      testID="queue-empty"
    />
  );
}
