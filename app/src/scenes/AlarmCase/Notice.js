import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import { formatTime } from "~/i18n/format";
import CallButton from "~/scenes/Console/CallButton";

import { forwardingsOf } from "./caseFacts";
import useRescueBodies from "./useRescueBodies";

function StandDown({ alarm }) {
  const { t } = useTranslation("console");
  const names = forwardingsOf(alarm);
  const reachable = useRescueBodies().filter(
    ({ name, phone }) => phone && names.includes(name),
  );
  const bodies = names.join("; ");
  return (
    <Banner
      tone="danger"
      icon="bell-ring"
      title={t("attention.standDown")}
      message={
        bodies
          ? t("notice.standDown", { bodies })
          : t("notice.standDownUnforwarded")
      }
      testID="case-notice"
    >
      {reachable.map(({ id, name, phone }) => (
        <CallButton key={id} number={phone} shown={`${name}, ${phone}`} />
      ))}
    </Banner>
  );
}

/** Why a case that somebody already took is ringing again, and what stops it. */
export default function Notice({ alarm }) {
  const { t } = useTranslation("console");
  const { attention, lastPressedAt } = alarm;
  if (!attention || attention === "unacknowledged") return null;
  if (attention === "standDown") return <StandDown alarm={alarm} />;
  return (
    <Banner
      tone="danger"
      icon="bell-ring"
      title={t(`attention.${attention}`)}
      message={t(`notice.${attention}`, {
        time: formatTime(Date.parse(lastPressedAt)),
      })}
      testID="case-notice"
    />
  );
}
