import { memo } from "react";
import { useTranslation } from "react-i18next";

import Chip from "~/components/Chip";
import ListRow from "~/components/ListRow";
import { formatElapsed } from "~/i18n/format";
import AlarmChips from "~/scenes/Console/AlarmChips";
import {
  accuracyOf,
  handlingOf,
  joinFacts,
  nameOf,
  phoneOf,
  statusOf,
} from "~/scenes/Console/describe";
import Ticking from "~/scenes/Console/Ticking";
import { useSession } from "~/stores";

function AlarmRow({ alarm, selected, onOpen, testID }) {
  const { t } = useTranslation("console");
  const myId = useSession(({ user }) => user?.id);
  const { caller, latest, attention } = alarm;
  const status = statusOf(alarm);
  const look = attention ? { icon: "bell-ring", tone: "danger" } : status;

  return (
    <ListRow
      icon={look.icon}
      tone={look.tone}
      title={nameOf(caller)}
      detail={joinFacts(phoneOf(caller), latest && accuracyOf(latest))}
      figure={<Ticking since={alarm.createdAt} format={formatElapsed} />}
      selected={selected}
      onPress={() => onOpen("AlarmCase", alarm.id)}
      testID={testID}
    >
      {attention && <Chip tone="danger" label={t(`attention.${attention}`)} />}
      {!["unacknowledged", "standDown"].includes(attention) && (
        <Chip
          tone={status.tone}
          label={joinFacts(status.label, handlingOf(alarm, myId))}
        />
      )}
      <AlarmChips alarm={alarm} compact />
    </ListRow>
  );
}

// Every fetch brings new objects, and a long queue must not redraw for each.
const isSame = (before, after) =>
  before.selected === after.selected &&
  JSON.stringify(before.alarm) === JSON.stringify(after.alarm);

export default memo(AlarmRow, isSame);
