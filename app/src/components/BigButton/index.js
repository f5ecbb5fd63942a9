import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { radius, useTheme } from "~/theme";

export default function BigButton({
  label,
  detail,
  icon,
  tone = "primary",
  ...props
}) {
  const { fill, on } = useTheme().tones[tone];
  // Capped, so that Home's third button, Alarm, stays on a small screen.
  const type = { style: { color: on }, maxFontSizeMultiplier: 1.5 };
  return (
    <Touchable style={[styles.button, { backgroundColor: fill }]} {...props}>
      <Icon name={icon} size={32} color={on} />
      <View style={styles.words}>
        <Text variant="title" {...type}>
          {label}
        </Text>
        {detail && (
          <Text variant="secondary" {...type}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 80,
    flexDirection: "row",
    alignItems: "center",
    gap: 16,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: radius.big,
  },
  words: { flex: 1 },
});
