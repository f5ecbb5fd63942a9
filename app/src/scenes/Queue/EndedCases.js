import { hasEnded } from "@mountain-rescue/core/alarm/status";
import { MINUTE } from "@mountain-rescue/core/time";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import ListRow from "~/components/ListRow";
import useServices from "~/hooks/useServices";
import { formatTime } from "~/i18n/format";
import {
  handlingOf,
  joinFacts,
  nameOf,
  statusOf,
} from "~/scenes/Console/describe";

import ShortList from "./ShortList";

const latestFirst = (alarms) =>
  alarms
    .filter((alarm) => !alarm.standDownPending)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));

export default function EndedCases({ selectedId, onOpen }) {
  const { t } = useTranslation("console");
  const { socket } = useServices().connection;
  const query = useQuery({
    queryKey: ["alarms?status=ended"],
    select: latestFirst,
    refetchInterval: MINUTE,
  });
  const { refetch } = query;
  useEffect(
    () =>
      socket.on("alarm:status", ({ status }) => hasEnded(status) && refetch()),
    [refetch, socket],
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
            figure={formatTime(Date.parse(alarm.updatedAt))}
            selected={alarm.id === selectedId}
            onPress={() => onOpen("AlarmCase", alarm.id)}
            testID="ended-row"
          />
        );
      }}
    />
  );
}
