import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import IconLine from "~/components/IconLine";
import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import { alarmStep } from "~/i18n/alarmHeadline";
import { formatMoment } from "~/i18n/format";

const UNDER_WAY = { icon: "upload", tone: "neutral" };
const DONE = { icon: "check-circle", tone: "success" };

/** Only the steps that have happened: the screen promises none to come. */
export default function Timeline({ current }) {
  const { t } = useTranslation("alarm");
  const now = useNow();
  return (
    <Card title={t("timeline")}>
      {current.timeline.map(({ status, at }, index) => (
        <IconLine
          key={index}
          {...(status === "pending" ? UNDER_WAY : DONE)}
          text={alarmStep(status, current)}
          testID="alarm-step"
        >
          <Text variant="label" tone="muted" style={styles.time}>
            {formatMoment(at, now).replace(", ", "\n")}
          </Text>
        </IconLine>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ time: { textAlign: "right" } });
