import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CONTENT_MAX_WIDTH, createStyles } from "~/theme";

/** A scrolling page of readable width. `footer` stays pinned beneath it. */
export default function Screen({ children, footer, testID }) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = {
    paddingBottom: isAboveTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[styles.page, insets]} testID={testID}>
      <ScrollView
        contentContainerStyle={[styles.column, styles.content]}
        keyboardShouldPersistTaps="handled"
        // A keyboard can then scroll a page that holds nothing to focus.
        tabIndex={0}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: "100%", maxWidth: CONTENT_MAX_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, gap: 12, padding: 16 },
  footer: { gap: 8, paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12 },
}));
