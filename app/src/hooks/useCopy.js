import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { showToast } from "~/stores";

/** A function that copies text and says whether that worked. */
export default function useCopy() {
  const { t } = useTranslation();
  return async (text) =>
    showToast(t((await setStringAsync(text)) ? "copied" : "copyFailed"));
}
