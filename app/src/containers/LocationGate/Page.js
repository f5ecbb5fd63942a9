import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import IconLine from "~/components/IconLine";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import EmergencyStrip from "~/containers/EmergencyStrip";
import { radius, useTheme } from "~/theme";

/**
 * A permission page. `topic` names its title and message, `lines` maps an icon
 * to each reason or step, and `actions` are Buttons' props, the main one first.
 */
export default function Page({
  topic,
  icon,
  tone = "primary",
  lines,
  actions,
  testID,
}) {
  const { t } = useTranslation("permissions");
  const { tint } = useTheme().tones[tone];
  const buttons = actions
    .filter(Boolean)
    .map((action, index) => (
      <Button
        key={action.testID}
        mode={index === 0 ? "filled" : "outlined"}
        {...action}
      />
    ));
  return (
    <Screen footer={buttons} testID={testID}>
      <View style={styles.head}>
        <View style={[styles.disc, { backgroundColor: tint }]}>
          <Icon name={icon} size={40} tone={tone} />
        </View>
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          style={styles.centred}
        >
          {t(`${topic}.title`)}
        </Text>
        <Text tone="muted" style={styles.centred}>
          {t(`${topic}.message`)}
        </Text>
      </View>
      <Card>
        {Object.entries(lines).map(([name, text]) => (
          <IconLine key={name} icon={name} text={text} />
        ))}
      </Card>
      <EmergencyStrip />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: "center", gap: 8, paddingVertical: 8 },
  disc: { padding: 16, borderRadius: radius.pill },
  centred: { textAlign: "center" },
});
