import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import { useTheme } from "~/theme";

/** Always decoration: the words beside it, or its button's label, say the same. */
export default function Icon({ name, size = 24, tone = "primary", color }) {
  const { tones } = useTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={color ?? tones[tone].ink}
      aria-hidden
    />
  );
}
