import { ActivityIndicator, View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createStyles, radius, useTheme } from "~/theme";

/** A row of tiles, each `{icon, label, tone?, busy?}` and a Touchable's props. */
export default function ActionBar({ actions }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {actions.map((action) => (
        <Tile key={action.icon} {...action} />
      ))}
    </View>
  );
}

function Tile({ icon, label, tone = "primary", busy = false, ...props }) {
  const styles = useStyles();
  const { ink } = useTheme().tones[tone];
  return (
    <Touchable
      aria-busy={busy}
      style={[styles.tile, { borderColor: ink }]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={ink} style={styles.spinner} aria-hidden />
      ) : (
        <Icon name={icon} tone={tone} />
      )}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: {
    minHeight: 56,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: 4,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  spinner: { height: 24 },
}));
