import { routeFileName } from "@mountain-rescue/core/gpx/fileName";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import Dialog from "~/components/Dialog";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import { shareFile } from "~/lib/share";
import { snapshot } from "~/lib/snapshot";

import RoutePicture from "./RoutePicture";

/** Shows the very picture that would be shared, before it leaves the phone. */
export default function ShareDialog({ route, track, profile, onDismiss }) {
  const { t } = useTranslation("routes");
  const picture = useRef(null);
  const share = useAction(async () => {
    await shareFile({
      name: routeFileName(route.name, "png"),
      mimeType: "image/png",
      base64: await snapshot(picture),
    });
    onDismiss();
  });

  return (
    <Dialog
      title={t("picture.title")}
      problem={share.problem}
      confirm={{
        label: t("detail.share"),
        icon: "share-variant",
        busy: share.busy,
        onPress: share.run,
      }}
      onDismiss={onDismiss}
    >
      <RoutePicture
        ref={picture}
        route={route}
        track={track}
        profile={profile}
      />
      <Text variant="secondary" tone="muted">
        {t("picture.privacy")}
      </Text>
    </Dialog>
  );
}
