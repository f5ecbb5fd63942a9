import { useTranslation } from "react-i18next";

import { dial } from "~/lib/dialer";
import { showToast } from "~/stores";

export const EMERGENCY_NUMBER = "112";

/** A function that opens the dialler, or shows the number where there is none. */
export default function useCall() {
  const { t } = useTranslation();
  return async (number) => {
    if (!(await dial(number))) showToast(t("dialFailed", { number }));
  };
}
