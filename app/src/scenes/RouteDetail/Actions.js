import { routeFileName } from "@mountain-rescue/core/gpx/fileName";
import { writeGpx } from "@mountain-rescue/core/gpx/writeGpx";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ActionBar from "~/components/ActionBar";
import Problem from "~/components/Problem";
import RouteNameDialog from "~/containers/RouteNameDialog";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { shareFile } from "~/lib/share";

import ShareDialog from "./ShareDialog";

export default function Actions({ route, points, track, profile }) {
  const { t } = useTranslation("routes");
  const { routes } = useServices();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  const exportGpx = useAction(() =>
    shareFile({
      name: routeFileName(route.name, "gpx"),
      mimeType: "application/gpx+xml",
      text: writeGpx({ name: route.name, points }),
    }),
  );

  async function rename(name) {
    await routes.rename(route.id, name);
    close();
  }

  return (
    <>
      <Problem message={exportGpx.problem} />
      <ActionBar
        actions={[
          {
            icon: "pencil",
            label: t("detail.rename"),
            onPress: () => setDialog("rename"),
            testID: "route-rename",
          },
          {
            icon: "file-export",
            label: t("detail.export"),
            disabled: !points,
            busy: exportGpx.busy,
            onPress: exportGpx.run,
            testID: "route-export",
          },
          {
            icon: "share-variant",
            label: t("detail.share"),
            disabled: track.length === 0,
            onPress: () => setDialog("share"),
            testID: "route-share",
          },
        ]}
      />
      {dialog === "rename" && (
        <RouteNameDialog
          title={t("detail.rename")}
          name={route.name}
          onSave={rename}
          onDismiss={close}
        />
      )}
      {dialog === "share" && (
        <ShareDialog
          route={route}
          track={track}
          profile={profile}
          onDismiss={close}
        />
      )}
    </>
  );
}
