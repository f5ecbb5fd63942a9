import { Pressable } from "react-native";

/** A press target that shows when it is pressed or disabled. */
export default function Touchable({ style, disabled, ...props }) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.5 },
      ]}
      {...props}
    />
  );
}
