import { hasEnded } from "@mountain-rescue/core/alarm/status";
import { MINUTE } from "@mountain-rescue/core/time";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";
import { formatTime } from "~/i18n/format";
import {
  handlingOf,
  joinFacts,
  nameOf,
  statusOf,
} from "~/scenes/Console/describe";
import useFrames from "~/scenes/Console/useFrames";

import ShortList from "./ShortList";

const latestFirst = (alarms) =>
  alarms
    .filter((alarm) => !alarm.standDownPending)
    .sort((a, b) => Date.parse(b.endedAt) - Date.parse(a.endedAt));

export default function EndedCases({ selectedId, onOpen }) {
  const { t } = useTranslation("console");
  const query = useQuery({
    queryKey: ["alarms?status=ended"],
    select: latestFirst,
    refetchInterval: MINUTE,
  });
  useFrames(
    "alarm:status",
    ({ status }) => hasEnded(status) && query.refetch(),
  );

  return (
    <ShortList
      title={t("queue.ended")}
      empty={t("queue.noEnded")}
      query={query}
      renderRow={(alarm) => {
        const { icon, tone, label } = statusOf(alarm);
        return (
          <ListRow
            key={alarm.id}
            icon={icon}
            tone={tone}
            title={nameOf(alarm.caller)}
            detail={joinFacts(label, handlingOf(alarm), alarm.forwardedTo)}
            figure={formatTime(Date.parse(alarm.endedAt))}
            selected={alarm.id === selectedId}
            onPress={() => onOpen("AlarmCase", alarm.id)}
            testID="ended-row"
          />
        );
      }}
    />
  );
}
