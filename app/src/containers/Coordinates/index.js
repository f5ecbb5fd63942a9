import { formatDecimal } from "@mountain-rescue/core/geo/formatCoordinates";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { formatAccuracy, formatAgo } from "~/i18n/format";
import { createStyles, radius } from "~/theme";

/** A position to read aloud to 112. Takes what `useFix` returns. */
export default function Coordinates({
  fix,
  quality,
  isStale,
  ageMs,
  gaveUp,
  place,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const progress = quality === "weak" ? "gps.improving" : "gps.searching";

  return (
    <View style={styles.card} testID="coordinates">
      <Icon
        name={quality === "none" ? "crosshairs-question" : "crosshairs-gps"}
        tone={quality === "fix" ? "closing" : "warning"}
      />
      <View style={styles.words}>
        {fix && (
          <>
            <Text variant="secondary" tone={isStale ? "warning" : "muted"}>
              {isStale
                ? t("gps.lastKnown", { ago: formatAgo(ageMs) })
                : t("gps.yourPosition")}
            </Text>
            <Text variant="title" selectable>
              {formatDecimal(fix)}
            </Text>
            <Text variant="secondary" tone="muted">
              {[fix.accuracyM != null && formatAccuracy(fix.accuracyM), place]
                .filter(Boolean)
                .join(" · ")}
            </Text>
            {fix.mocked && (
              <Text variant="label" tone="warning">
                {t("gps.mocked")}
              </Text>
            )}
          </>
        )}
        {quality && quality !== "fix" && (
          <Text variant="label" tone="warning">
            {t(gaveUp ? "gps.noFix" : progress)}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  words: { flex: 1 },
}));
