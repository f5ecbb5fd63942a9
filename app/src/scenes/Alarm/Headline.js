import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import alarmHeadline from "~/i18n/alarmHeadline";
import { announce } from "~/lib/a11y";
import { radius, useTheme } from "~/theme";

// Green only once a person has taken the alarm.
const LOOKS = {
  sending: ["warning", "upload"],
  retrying: ["danger", "signal-off"],
  stalled: ["danger", "signal-off"],
  askFirst: ["danger", "help-circle"],
  cancelling: ["warning", "timer-sand"],
  sent: ["primary", "check"],
  received: ["primary", "check-all"],
  acknowledged: ["success", "headset"],
  verified: ["success", "map-marker-check"],
  forwarded: ["success", "account-arrow-right"],
  closed: ["closing", "flag-checkered"],
  cancelled: ["neutral", "close-circle"],
};

/** Where the alarm stands, and what to do about it. */
export default function Headline({ current }) {
  const { t } = useTranslation("alarm");
  const state = current.phase in LOOKS ? current.phase : current.status;
  const [tone, icon] = LOOKS[state];
  const { fill, on } = useTheme().tones[tone];
  const headline = alarmHeadline(current);

  useEffect(() => {
    announce(headline);
  }, [headline]);

  return (
    <View style={[styles.panel, { backgroundColor: fill }]}>
      <View style={styles.line}>
        <Icon name={icon} size={36} color={on} />
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          style={[styles.headline, { color: on }]}
          testID="alarm-status"
        >
          {headline}
        </Text>
      </View>
      <Text style={{ color: on }} testID="alarm-advice">
        {t(`advice.${state}`, { count: current.attempts })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8, padding: 16, borderRadius: radius.big },
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  headline: { flex: 1 },
});
