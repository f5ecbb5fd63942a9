import { SECOND } from "@mountain-rescue/core/time";
import { Snackbar } from "react-native-paper";

import Text from "~/components/Text";
import { showToast, useToast } from "~/stores";
import { createStyles } from "~/theme";

export default function Toast() {
  const styles = useStyles();
  const message = useToast((toast) => toast.message);
  if (!message) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={5 * SECOND}
      onDismiss={() => showToast(null)}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
      testID="toast"
    >
      <Text>{message}</Text>
    </Snackbar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Clear of the tab bar, and never in the way of a tap.
  wrapper: { bottom: 64, alignItems: "center", pointerEvents: "none" },
  toast: {
    maxWidth: "90%",
    pointerEvents: "none",
    backgroundColor: colors.surfaceVariant,
  },
}));
