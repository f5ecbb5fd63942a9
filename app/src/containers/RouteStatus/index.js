import { useTranslation } from "react-i18next";

import Chip from "~/components/Chip";

const LOOKS = {
  recording: { icon: "record-circle", tone: "success" },
  paused: { icon: "pause-circle", tone: "warning" },
  saved: { icon: "cloud-upload-outline", tone: "neutral" },
  uploaded: { icon: "cloud-check-outline", tone: "success" },
  uploadFailed: { icon: "cloud-off-outline", tone: "warning" },
  unfinished: { icon: "progress-clock", tone: "neutral" },
};

/** Of a route that another device has not ended, only that much is known. */
const statusOf = ({ status, endedAt }) =>
  status === "uploaded" && endedAt === null ? "unfinished" : status;

export default function RouteStatus({ route }) {
  const { t } = useTranslation("routes");
  const status = statusOf(route);
  return (
    <Chip
      {...LOOKS[status]}
      label={t(`status.${status}`)}
      testID="route-status"
    />
  );
}
