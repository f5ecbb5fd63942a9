import { useTranslation } from "react-i18next";

import Dialog from "~/components/Dialog";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { showToast } from "~/stores";

export default function DeleteRouteDialog({ route, onDeleted, onDismiss }) {
  const { t } = useTranslation("routes");
  const { routes } = useServices();
  const remove = useAction(async () => {
    await routes.remove(route.id);
    showToast(t("delete.done"));
    onDeleted();
  });
  return (
    <Dialog
      title={t("delete.title")}
      message={t("delete.message", { name: route.name })}
      problem={remove.problem}
      confirm={{
        label: t("delete.action"),
        icon: "delete",
        tone: "danger",
        busy: remove.busy,
        onPress: remove.run,
      }}
      onDismiss={onDismiss}
    />
  );
}
