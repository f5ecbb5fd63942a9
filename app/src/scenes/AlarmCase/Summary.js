import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Chip from "~/components/Chip";
import Text from "~/components/Text";
import { formatAgo, formatTime } from "~/i18n/format";
import AlarmChips from "~/scenes/Console/AlarmChips";
import {
  handlingOf,
  joinFacts,
  nameOf,
  statusOf,
} from "~/scenes/Console/describe";
import Ticking from "~/scenes/Console/Ticking";
import { useSession } from "~/stores";

import { forwardingsOf } from "./caseFacts";

export default function Summary({ alarm }) {
  const { t } = useTranslation("console");
  const myId = useSession(({ user }) => user?.id);
  const forwardedTo = forwardingsOf(alarm).join("; ");
  const status = statusOf(alarm);
  return (
    <>
      <View style={styles.line}>
        <Text
          variant="display"
          role="heading"
          aria-level={2}
          style={styles.part}
          testID="case-name"
        >
          {nameOf(alarm.caller)}
        </Text>
        <View style={styles.part}>
          <Chip
            {...status}
            label={joinFacts(status.label, handlingOf(alarm, myId))}
            testID="case-status"
          />
        </View>
      </View>
      <Text tone="muted">
        {t("arrivedAt", { time: formatTime(Date.parse(alarm.createdAt)) })} ·{" "}
        <Ticking since={alarm.createdAt} format={formatAgo} />
        {forwardedTo && ` · ${t("events.forward", { forwardedTo })}`}
      </Text>
      <View style={styles.chips}>
        <AlarmChips alarm={alarm} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 12,
    rowGap: 4,
  },
  part: { maxWidth: "100%" },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
