import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import errorMessage from "~/i18n/errorMessage";

/** A case or route that cannot be shown. `refusal` says why a 403 might come. */
export default function LoadFailure({ error, refusal }) {
  const { t } = useTranslation("console");
  const navigation = useNavigation();
  let words = {
    icon: "cloud-off-outline",
    title: t("failure.notLoaded"),
    message: errorMessage(error),
  };
  if (error.status === 403) {
    words = { icon: "lock", title: errorMessage(error), message: refusal };
  } else if ([400, 404].includes(error.status)) {
    words = {
      icon: "magnify",
      title: t("failure.missing"),
      message: t("failure.missingHelp"),
    };
  }
  return (
    <EmptyState tone="neutral" {...words}>
      <Button
        label={t("failure.toQueue")}
        onPress={() => navigation.popToTop()}
      />
    </EmptyState>
  );
}
