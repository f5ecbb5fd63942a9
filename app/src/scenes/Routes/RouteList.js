import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SwipeListView } from "react-native-swipe-list-view";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import DeleteRouteDialog from "~/containers/DeleteRouteDialog";
import useServices from "~/hooks/useServices";
import { CONTENT_MAX_WIDTH, createStyles, useTheme } from "~/theme";

import RouteRow from "./RouteRow";

const SWIPE_WIDTH = 112;

/** Swiping a row open asks at once whether to delete it. */
export default function RouteList({
  routes,
  header,
  onOpen,
  ...pullToRefresh
}) {
  const styles = useStyles();
  const { t } = useTranslation("routes");
  const { isPhone } = useServices();
  const list = useRef(null);
  // Letting go of a swipe made with a mouse also counts as a click.
  const wasSwiped = useRef(false);
  const [askedAbout, setAskedAbout] = useState(null);

  function closeQuestion() {
    setAskedAbout(null);
    list.current?.closeAllOpenRows();
  }

  return (
    <>
      <SwipeListView
        ref={list}
        data={routes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RouteRow
            route={item}
            onPressIn={() => (wasSwiped.current = false)}
            onPress={() => wasSwiped.current || onOpen(item)}
            onDelete={() => setAskedAbout(item)}
          />
        )}
        renderHiddenItem={() => <DeleteMark />}
        shouldItemUpdate={(before, after) => before !== after}
        disableRightSwipe
        disableHiddenLayoutCalculation
        closeOnRowPress={false}
        directionalDistanceChangeThreshold={12}
        rightOpenValue={-SWIPE_WIDTH}
        swipeGestureBegan={() => (wasSwiped.current = true)}
        onRowOpen={(key) => setAskedAbout(routes.find(({ id }) => id === key))}
        windowSize={7}
        ListHeaderComponent={header}
        ListFooterComponent={
          isPhone ? (
            <Text variant="secondary" tone="muted" style={styles.hint}>
              {t("list.swipeHint")}
            </Text>
          ) : null
        }
        contentContainerStyle={styles.column}
        testID="routes-list"
        {...pullToRefresh}
      />
      {askedAbout && (
        <DeleteRouteDialog
          route={askedAbout}
          onDeleted={closeQuestion}
          onDismiss={closeQuestion}
        />
      )}
    </>
  );
}

function DeleteMark() {
  const styles = useStyles();
  const color = useTheme().tones.danger.on;
  return (
    <View aria-hidden style={styles.underRow}>
      <View style={styles.mark}>
        <Icon name="delete" size={28} color={color} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  column: {
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: "center",
    overflow: "hidden",
  },
  hint: { padding: 16, textAlign: "center" },
  underRow: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "center",
    marginBottom: 1,
    backgroundColor: tones.danger.fill,
  },
  mark: { width: SWIPE_WIDTH, alignItems: "center" },
}));
