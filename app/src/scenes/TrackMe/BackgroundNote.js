import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import { useStayAwake } from "~/lib/keep-awake";
import { cannotLocate } from "~/permissions/accessStore";
import {
  locationAccess,
  openSettings,
  requestBackground,
} from "~/permissions/locationAccess";

// What can still be done about each state of the permission.
const REMEDIES = { undetermined: requestBackground, refused: openSettings };

/** Says whether recording goes on in a pocket, and keeps the screen lit if not. */
export default function BackgroundNote({ isRecording }) {
  const { t } = useTranslation("routes");
  const permission = useStore(locationAccess, ({ background }) => background);
  const isBlind = useStore(locationAccess, cannotLocate);
  const remedy = REMEDIES[permission];
  useStayAwake(isRecording && !isBlind && permission !== "granted");

  if (isBlind) return null;
  if (permission === "granted") {
    return (
      <Banner
        icon="cellphone-check"
        message={t("track.background")}
        testID="track-background"
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cellphone-lock"
      title={t("track.screenOnlyTitle")}
      message={t("track.screenOnly")}
      testID="track-screen-only"
    >
      {remedy && (
        <Button
          label={t("track.allowBackground")}
          mode="outlined"
          onPress={() => remedy()}
          testID="track-allow-background"
        />
      )}
    </Banner>
  );
}
