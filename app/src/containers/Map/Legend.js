import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import { formatMetres } from "~/i18n/format";
import { createStyles, radius } from "~/theme";

import { scaleOf } from "./geometry/scale";

const ROW_HEIGHT = 22;
const NOTICE_WIDTH = 220;
const ROOM_FOR_LICENCES = 560;

/** The parts of the map that the legend hides. */
export const coveredByLegend = ({ width, height }) => [
  { x: 0, y: 0, width: NOTICE_WIDTH, height: ROW_HEIGHT + 2 },
  { x: 0, y: height - ROW_HEIGHT, width, height: ROW_HEIGHT },
];

/** The scale, the credits, and the warning that goes with a schematic map. */
export default function Legend({ view, isSchematic, tileCredit }) {
  const styles = useStyles();
  const { t } = useTranslation("map");
  const { metres, pixels } = scaleOf(view);
  const dataCredit = t(
    view.width < ROOM_FOR_LICENCES ? "credits" : "creditsInFull",
  );
  const credit = isSchematic ? dataCredit : tileCredit;

  return (
    <View style={styles.legend}>
      {isSchematic && <Note style={styles.notice}>{t("schematic")}</Note>}
      <View style={styles.row}>
        <View style={[styles.scale, { width: pixels }]} testID="map-scale">
          <Note>
            {metres < 1000 ? formatMetres(metres) : `${metres / 1000}\u00a0km`}
          </Note>
        </View>
        {credit ? <Note style={styles.credit}>{credit}</Note> : null}
      </View>
    </View>
  );
}

// Lettering on a map keeps its size, since larger words would hide the map.
const Note = (props) => (
  <Text variant="caption" tone="muted" allowFontScaling={false} {...props} />
);

const useStyles = createStyles(({ colors }) => {
  const backgroundColor = `${colors.surface}e6`;
  return {
    legend: { position: "absolute", inset: 0, pointerEvents: "none" },
    notice: {
      alignSelf: "flex-start",
      margin: 4,
      paddingHorizontal: 6,
      paddingVertical: 1,
      borderRadius: radius.field,
      backgroundColor,
      fontSize: 11,
    },
    row: {
      position: "absolute",
      left: 6,
      right: 0,
      bottom: 0,
      flexDirection: "row",
      alignItems: "flex-end",
      justifyContent: "space-between",
      gap: 8,
    },
    scale: {
      alignItems: "center",
      marginBottom: 4,
      borderWidth: 1.5,
      borderTopWidth: 0,
      borderColor: colors.muted,
      backgroundColor,
    },
    credit: {
      flexShrink: 1,
      paddingHorizontal: 4,
      borderTopLeftRadius: radius.field,
      backgroundColor,
      fontSize: 10,
      lineHeight: 14,
    },
  };
});
