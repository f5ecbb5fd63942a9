import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createStyles } from "~/theme";

/** A status icon, a title, a muted line, badges (`children`) and a figure. */
export default function ListRow({
  icon,
  tone,
  title,
  detail,
  figure,
  selected = false,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.ground, selected && styles.selected]}>
      <Touchable style={styles.row} aria-current={selected} {...props}>
        <Icon name={icon} size={28} tone={tone} />
        <View style={styles.words}>
          <View style={styles.head}>
            <Text variant="strong" style={styles.title} numberOfLines={2}>
              {title}
            </Text>
            {figure && <Text variant="label">{figure}</Text>}
          </View>
          {detail && (
            <Text variant="secondary" tone="muted">
              {detail}
            </Text>
          )}
          {children && <View style={styles.badges}>{children}</View>}
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  ground: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    borderLeftWidth: 4,
    borderLeftColor: colors.surface,
  },
  selected: {
    backgroundColor: colors.page,
    borderLeftColor: tones.primary.ink,
  },
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    paddingRight: 16,
  },
  words: { flex: 1, gap: 2 },
  head: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  title: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 4, marginTop: 2 },
}));
