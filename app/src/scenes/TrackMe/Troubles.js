import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";

const TONES = {
  storageFailed: "danger",
  interrupted: "warning",
  silent: "warning",
};

/** A banner for each of the recorder's flags that is raised. */
export default function Troubles(recording) {
  const { t } = useTranslation("routes");
  return Object.entries(TONES)
    .filter(([flag]) => recording[flag])
    .map(([flag, tone]) => (
      <Banner
        key={flag}
        tone={tone}
        title={t(`track.${flag}Title`)}
        message={t(`track.${flag}`)}
        testID={`track-${flag}`}
      />
    ));
}
