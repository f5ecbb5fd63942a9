import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import Map from "~/containers/Map";
import useNearestPlace from "~/geodata/useNearestPlace";
import useLastFix from "~/hooks/useLastFix";
import { formatAgo } from "~/i18n/format";
import { cannotLocate, locationAccess } from "~/permissions/accessStore";
import { TOUCH_SIZE, createStyles, radius } from "~/theme";

export default function MapPreview({ onPress }) {
  const styles = useStyles();
  const { t } = useTranslation("home");
  const { fix, isStale, ageMs } = useLastFix();
  const place = useNearestPlace(fix);
  const needsAccess = useStore(locationAccess, cannotLocate);
  const markers = useMemo(
    () =>
      fix ? [{ ...fix, id: "user", kind: isStale ? "stale" : "user" }] : [],
    [fix, isStale],
  );

  let caption = fix ? (place ?? t("screens.position")) : t("gps.searching");
  if (isStale) caption = t("gps.lastKnown", { ago: formatAgo(ageMs) });
  if (needsAccess) caption = t("allowLocation");

  return (
    <View style={styles.preview} testID="home-map">
      <Map
        markers={markers}
        interactive={false}
        accessibilityLabel={t("map")}
        style={styles.map}
      />
      <Touchable
        accessibilityRole="button"
        onPress={onPress}
        style={styles.caption}
      >
        <Text
          variant="label"
          tone={isStale || needsAccess ? "warning" : "text"}
          style={styles.words}
        >
          {caption}
        </Text>
        <Icon name="chevron-right" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  map: { flex: 1, minHeight: 120 },
  caption: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  words: { flex: 1 },
}));
