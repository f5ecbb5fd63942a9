import { StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";
import { TOUCH_SIZE, radius } from "~/theme";

export default function IconButton({
  icon,
  label,
  tone,
  color,
  style,
  ...props
}) {
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.target, style]}
      {...props}
    >
      <Icon name={icon} tone={tone} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
  },
});
