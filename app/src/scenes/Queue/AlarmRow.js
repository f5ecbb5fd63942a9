import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Chip from "~/components/Chip";
import ListRow from "~/components/ListRow";
import useNearestPlace from "~/geodata/useNearestPlace";
import { formatElapsed } from "~/i18n/format";
import AlarmChips from "~/scenes/Console/AlarmChips";
import {
  accuracyOf,
  handlingOf,
  joinFacts,
  nameOf,
  phoneOf,
  positionOf,
  statusOf,
} from "~/scenes/Console/describe";
import Guard from "~/scenes/Console/Guard";
import Ticking from "~/scenes/Console/Ticking";
import { useSession } from "~/stores";

function Row({ alarm, ...props }) {
  const { t } = useTranslation("console");
  const myId = useSession(({ user }) => user?.id);
  const { caller, attention } = alarm;
  const position = positionOf(alarm);
  const place = useNearestPlace(position);
  const contact = joinFacts(phoneOf(caller), position && accuracyOf(position));
  const status = statusOf(alarm);
  const look = attention ? { icon: "bell-ring", tone: "danger" } : status;

  return (
    <ListRow
      icon={look.icon}
      tone={look.tone}
      title={nameOf(caller)}
      detail={place ? `${contact}\n${place}` : contact}
      figure={<Ticking since={alarm.createdAt} format={formatElapsed} />}
      {...props}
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

function AlarmRow({ alarm, onOpen, rowRef, ...rest }) {
  const props = { ...rest, onPress: () => onOpen("AlarmCase", alarm.id) };
  const bareRow = () => (
    <ListRow
      icon="bell-ring"
      tone="danger"
      title={nameOf(alarm.caller)}
      detail={alarm.caller?.phone}
      {...props}
    />
  );
  return (
    <View ref={rowRef(alarm.id)} collapsable={false} style={styles.row}>
      <Guard fallback={bareRow}>
        <Row alarm={alarm} {...props} />
      </Guard>
    </View>
  );
}

export default memo(AlarmRow);

// A browser can then lay out and paint each ticking row by itself.
const styles = StyleSheet.create({ row: { contain: "content" } });
