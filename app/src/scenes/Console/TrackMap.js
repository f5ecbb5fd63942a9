import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import Map from "~/containers/Map";
import errorMessage from "~/i18n/errorMessage";
import { formatTime } from "~/i18n/format";
import { createStyles, radius } from "~/theme";

import usePanes from "./usePanes";

function wordsFor({ points, error }, t) {
  if (error) return t("track.failed", { problem: errorMessage(error) });
  if (!points) return t("track.loading");
  if (points.length === 0) return t("track.none");
  const [from, to] = [points[0], points.at(-1)].map(({ timestamp }) =>
    formatTime(Date.parse(timestamp)),
  );
  return t("track.span", { count: points.length, from, to });
}

/** A map, and beneath it what it shows of `track`, which is null once ended. */
export default function TrackMap({ markers, track }) {
  const styles = useStyles();
  const { t } = useTranslation("console");
  const { mapHeight } = usePanes();
  return (
    <View style={styles.frame}>
      {markers.length > 0 && (
        <Map
          markers={markers}
          track={track?.points}
          style={{ height: mapHeight }}
          accessibilityLabel={t("track.map")}
          testID="case-map"
        />
      )}
      <Text
        variant="secondary"
        tone={track?.error ? "danger" : "muted"}
        style={styles.words}
        testID="case-track"
      >
        {track ? wordsFor(track, t) : t("track.ended")}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    overflow: "hidden",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  words: { paddingHorizontal: 12, paddingVertical: 8 },
}));
