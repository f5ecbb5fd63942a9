import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createStyles, radius } from "~/theme";

import spaceBarProps from "./spaceBarProps";

const MARKS = {
  checkbox: ["checkbox-blank-outline", "checkbox-marked"],
  radio: ["radiobox-blank", "radiobox-marked"],
  switch: ["toggle-switch-off-outline", "toggle-switch"],
};

/** A bordered row that is one "checkbox", "radio" or "switch" as a whole. */
export default function ChoiceRow({
  kind = "checkbox",
  icon,
  label,
  detail,
  checked,
  onChange,
  style,
  testID,
}) {
  const styles = useStyles();
  const toggle = () => onChange(!checked);
  return (
    <Touchable
      accessibilityRole={kind}
      aria-checked={checked}
      onPress={toggle}
      style={[styles.row, checked && styles.checked, style]}
      testID={testID}
      {...spaceBarProps(toggle)}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <Text>{label}</Text>
        {detail && (
          <Text variant="secondary" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={MARKS[kind][Number(checked)]}
        size={kind === "switch" ? 40 : 26}
        tone={checked ? "primary" : "neutral"}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checked: {
    borderColor: tones.primary.ink,
    backgroundColor: tones.primary.tint,
  },
  words: { flex: 1 },
}));
