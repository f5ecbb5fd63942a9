import { isOpen, isUnacknowledged } from "@mountain-rescue/core/alarm/status";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Screen from "~/components/Screen";
import Call112Button from "~/containers/Call112Button";
import useServices from "~/hooks/useServices";
import { useStayAwake } from "~/lib/keep-awake";

import CancelButton from "./CancelButton";
import Headline from "./Headline";
import OpenAdvice from "./OpenAdvice";
import OutOfTouch from "./OutOfTouch";
import TextContactButton from "./TextContactButton";
import Timeline from "./Timeline";
import Whereabouts from "./Whereabouts";

export default function Status({ gps, current, onSendAgain, onDone }) {
  const { t } = useTranslation("alarm");
  const { alarm } = useServices();
  const { phase } = current;
  const isOver = phase === "ended" || phase === "cancelling";
  const isUnsent = !isOver && phase !== "open";
  const isWaiting = phase === "stalled" || phase === "askFirst";
  const isUnheard = (isUnsent && phase !== "sending") || current.untaken;
  useStayAwake(phase === "sending" || phase === "retrying");

  const actions = (
    <>
      {isWaiting && (
        <Button
          icon="refresh"
          label={t("retry")}
          onPress={() => alarm.retry()}
          testID="alarm-retry"
        />
      )}
      {isOver ? (
        <Button
          mode="outlined"
          tone="danger"
          icon="alarm-light"
          label={t("sendAgain")}
          onPress={onSendAgain}
          testID="alarm-send-again"
        />
      ) : (
        <CancelButton onCancel={() => alarm.cancel()} />
      )}
      {phase === "ended" && (
        <Button label={t("done")} onPress={onDone} testID="alarm-done" />
      )}
    </>
  );

  return (
    <Screen footer={actions} testID="alarm-status-screen">
      <Headline current={current} />
      {current.untaken && (
        <Banner
          tone="danger"
          title={t(
            isUnacknowledged(current.status) ? "untaken" : "updateUntaken",
          )}
          testID="alarm-untaken"
        />
      )}
      {isUnsent && isOpen(current.status) && (
        <Banner message={t("earlierStands")} />
      )}
      {phase === "open" && <OutOfTouch checkedAt={current.checkedAt} />}
      {isUnheard && <Call112Button />}
      {isUnsent && <TextContactButton />}
      {phase !== "ended" && <Whereabouts gps={gps} />}
      <Timeline current={current} />
      {phase === "open" && (
        <OpenAdvice current={current} onSendAgain={onSendAgain} />
      )}
    </Screen>
  );
}
