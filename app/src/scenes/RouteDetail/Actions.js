import { routeFileName } from "@mountain-rescue/core/gpx/fileName";
import { writeGpx } from "@mountain-rescue/core/gpx/writeGpx";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ActionBar from "~/components/ActionBar";
import Problem from "~/components/Problem";
import DeleteRouteDialog from "~/containers/DeleteRouteDialog";
import useAction from "~/hooks/useAction";
import { shareFile } from "~/lib/share";

import ShareDialog from "./ShareDialog";

export default function Actions({ route, points, track, profile, onDeleted }) {
  const { t } = useTranslation("routes");
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  const exportGpx = useAction(() =>
    shareFile({
      name: routeFileName(route.name, "gpx"),
      mimeType: "application/gpx+xml",
      text: writeGpx({ name: route.name, points }),
    }),
  );

  return (
    <>
      <Problem message={exportGpx.problem} />
      <ActionBar
        actions={[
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
          {
            icon: "delete",
            tone: "danger",
            label: t("delete.action"),
            onPress: () => setDialog("delete"),
            testID: "route-delete",
          },
        ]}
      />
      {dialog === "delete" && (
        <DeleteRouteDialog
          route={route}
          onDeleted={onDeleted}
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
