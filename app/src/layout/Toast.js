import { SECOND } from "@mountain-rescue/core/time";
import { Snackbar } from "react-native-paper";

import Text from "~/components/Text";
import { showToast, useToast } from "~/stores";
import { createStyles } from "~/theme";

const TAB_BAR_CLEARANCE = 64;

export default function Toast() {
  const styles = useStyles();
  const { message, clearance } = useToast();
  if (!message) return null;

  const bottom = Math.max(TAB_BAR_CLEARANCE, clearance);
  return (
    <Snackbar
      key={message}
      visible
      duration={5 * SECOND}
      onDismiss={() => showToast(null)}
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.toast}
      testID="toast"
    >
      <Text>{message}</Text>
    </Snackbar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Never in the way of a tap.
  wrapper: { alignItems: "center", pointerEvents: "none" },
  toast: {
    maxWidth: "90%",
    pointerEvents: "none",
    backgroundColor: colors.surfaceVariant,
  },
}));
