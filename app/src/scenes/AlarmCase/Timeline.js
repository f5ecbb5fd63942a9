import { formatDecimal } from "@mountain-rescue/core/geo/formatCoordinates";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import { formatTime } from "~/i18n/format";
import { joinFacts } from "~/scenes/Console/describe";

const Entry = memo(function Entry({ event }) {
  const { t } = useTranslation("console");
  const { type, at, byName, note, position, forwardedTo, closeReason } = event;
  const kind = type === "verify" && !position ? "described" : type;
  const detail = joinFacts(position && formatDecimal(position), byName);
  return (
    <View style={styles.entry} testID="case-event">
      <Text variant="label" tone="muted" style={styles.time}>
        {formatTime(Date.parse(at))}
      </Text>
      <View style={styles.words}>
        <Text variant="strong">
          {t(`events.${kind}`, {
            forwardedTo,
            reason: closeReason && t(`closeReasons.${closeReason}`),
          })}
        </Text>
        {detail !== "" && (
          <Text variant="secondary" tone="muted">
            {detail}
          </Text>
        )}
        {note && <Text selectable>{note}</Text>}
      </View>
    </View>
  );
});

/** Newest first, so that a note appears right under the field it was typed in. */
export default function Timeline({ events }) {
  const { t } = useTranslation("console");
  return (
    <Card title={t("timeline")} testID="case-timeline">
      {[...events].reverse().map((event) => (
        <Entry key={event.id} event={event} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: "row",
    alignItems: "baseline",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  time: { minWidth: 40 },
  words: { flex: 1 },
});
