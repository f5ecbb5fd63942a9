import { Children, Fragment } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import Text from "~/components/Text";
import { createStyles, radius } from "~/theme";

/** A surface with a hairline between its children, under an optional title. */
export default function Card({ title, children, style, testID }) {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]} testID={testID}>
      {title && (
        <Text variant="heading" tone="primary" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: 6 },
  card: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
