import { formatDecimal } from "@mountain-rescue/core/geo/formatCoordinates";
import { useTranslation } from "react-i18next";

import ActionBar from "~/components/ActionBar";
import Problem from "~/components/Problem";
import useAction from "~/hooks/useAction";
import useCopy from "~/hooks/useCopy";
import { shareText } from "~/lib/share";
import { recheckTracker } from "~/location/tracker";
import { showToast } from "~/stores";

import positionMessage from "./positionMessage";

export default function Actions({ fix, isStale, place }) {
  const { t } = useTranslation("position");
  const copy = useCopy();
  const share = useAction(async () => {
    const outcome = await shareText(positionMessage({ fix, isStale, place }));
    if (outcome === "copied") showToast(t("copied"));
  });

  function refresh() {
    recheckTracker();
    showToast(t("refreshing"));
  }

  return (
    <>
      <Problem message={share.problem} />
      <ActionBar
        actions={[
          {
            icon: "refresh",
            label: t("refresh"),
            onPress: refresh,
            testID: "position-refresh",
          },
          {
            icon: "content-copy",
            label: t("copy"),
            accessibilityLabel: t("copyCoordinates"),
            disabled: !fix,
            onPress: () => copy(formatDecimal(fix)),
            testID: "position-copy",
          },
          {
            icon: "share-variant",
            label: t("share"),
            accessibilityLabel: t("shareCoordinates"),
            disabled: !fix,
            onPress: share.run,
            testID: "position-share",
          },
        ]}
      />
    </>
  );
}
