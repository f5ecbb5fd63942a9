import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import ChoiceRow from "~/components/ChoiceRow";
import Problem from "~/components/Problem";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";

export default function ShareSwitch({ route: { shared }, uploadFailed }) {
  const { t } = useTranslation("routes");
  const { recorder } = useServices();
  const share = useAction((on) => recorder.setShared(on));
  return (
    <>
      <ChoiceRow
        kind="switch"
        label={t("track.share")}
        detail={t(shared ? "track.shareOn" : "track.shareOff")}
        checked={shared}
        onChange={share.run}
        testID="track-share"
      />
      <Problem message={share.problem} />
      {shared && uploadFailed && (
        <Banner
          tone="warning"
          icon="signal-off"
          message={t("track.shareUnreached")}
        />
      )}
    </>
  );
}
