import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Text from "~/components/Text";
import { cannotLocate, locationAccess } from "~/permissions/accessStore";

/** What the centre is being told, and the way to tell it more. */
export default function OpenAdvice({ current, onSendAgain }) {
  const { t } = useTranslation("alarm");
  const { tags, peopleCount } = current.details;
  const told = [
    ...tags.map((tag) => t(`tags.${tag}`)),
    t("people", { count: peopleCount }),
  ];
  const isBlind = useStore(locationAccess, cannotLocate);
  let sharing = current.sharingPosition ? "on" : "off";
  if (isBlind) sharing = "blind";

  return (
    <>
      <Banner
        icon={sharing === "on" ? "access-point" : "access-point-off"}
        tone={sharing === "on" ? "primary" : "warning"}
        message={t(`sharing.${sharing}`)}
        testID="alarm-sharing"
      />
      <Text testID="alarm-told">
        {t("told", { details: told.join(" · ") })}
      </Text>
      <Button
        mode="outlined"
        tone="danger"
        icon="alarm-light"
        label={t("changed")}
        onPress={onSendAgain}
        testID="alarm-press-again"
      />
    </>
  );
}
