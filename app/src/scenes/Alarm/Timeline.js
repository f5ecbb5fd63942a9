import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { alarmStep } from "~/i18n/alarmHeadline";
import { formatTime } from "~/i18n/format";

/** Only the steps that have happened: the screen promises none to come. */
export default function Timeline({ current }) {
  const { t } = useTranslation("alarm");
  return (
    <Card title={t("timeline")}>
      {current.timeline.map(({ status, at }, index) => (
        <View key={index} style={styles.step}>
          {status === "pending" ? (
            <Icon name="upload" tone="neutral" />
          ) : (
            <Icon name="check-circle" tone="success" />
          )}
          <Text style={styles.words} testID="alarm-step">
            {alarmStep(status, current)}
          </Text>
          <Text variant="label" tone="muted">
            {formatTime(at)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  words: { flex: 1 },
});
