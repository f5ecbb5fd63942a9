import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { useConnectivity } from "~/stores";

export default function OfflineStrip() {
  const { t } = useTranslation();
  const isOnline = useConnectivity((connectivity) => connectivity.isOnline);
  if (isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="signal-off"
      message={t("offline")}
      testID="offline-strip"
    />
  );
}
