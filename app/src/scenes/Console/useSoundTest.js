import { useTranslation } from "react-i18next";

import { unlockSound } from "~/lib/sound";
import { showToast } from "~/stores";

/** A function to call from a tap: only a tap lets a browser play. */
export default function useSoundTest() {
  const { t } = useTranslation("console");
  return async () =>
    showToast(t((await unlockSound()) ? "sound.played" : "sound.failed"));
}
