import { formatDecimal } from "@mountain-rescue/core/geo/formatCoordinates";
import { parseCoordinates } from "@mountain-rescue/core/geo/parseCoordinates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ChoiceRow from "~/components/ChoiceRow";
import TextField from "~/components/TextField";
import Map from "~/containers/Map";
import useNearestPlace from "~/geodata/useNearestPlace";
import { formatAgo } from "~/i18n/format";
import { accuracyOf, joinFacts } from "~/scenes/Console/describe";
import { useEntry } from "~/scenes/Console/drafts";
import useServerNow from "~/scenes/Console/useServerNow";
import { radius } from "~/theme";

import { markersOf } from "./caseFacts";
import MoveDialog from "./MoveDialog";
import Reading from "./Reading";

function LatestChoice({ latest, ...props }) {
  const place = useNearestPlace(latest);
  const age = formatAgo(useServerNow() - Date.parse(latest.timestamp));
  return (
    <ChoiceRow
      detail={joinFacts(
        place ?? formatDecimal(latest),
        accuracyOf(latest),
        age,
      )}
      {...props}
    />
  );
}

export default function VerifyDialog({ alarm, track, onDismiss }) {
  const { t } = useTranslation("console");
  const { latest, confirmed } = alarm;
  const [source, setSource] = useState(
    latest && !confirmed ? "latest" : "corrected",
  );
  const [typed, setTyped] = useEntry(alarm.id, "coordinates");
  const { position, problem } = parseCoordinates(typed);
  const isCorrected = source === "corrected";
  const doubt = isCorrected && problem && t(`geo:problem.${problem}`);

  const choice = (value) => ({
    kind: "radio",
    label: t(`verify.${value}`),
    checked: source === value,
    onChange: () => setSource(value),
    testID: `verify-${value}`,
  });

  return (
    <MoveDialog
      alarm={alarm}
      move={{
        type: "verify",
        position: { latest: undefined, corrected: position, described: null }[
          source
        ],
      }}
      lacks={doubt}
      neededNote={source === "described" && t("verify.description")}
      onSent={() => setTyped("")}
      onDismiss={onDismiss}
    >
      {latest && <LatestChoice latest={latest} {...choice("latest")} />}
      <ChoiceRow {...choice("corrected")} />
      <ChoiceRow {...choice("described")} />
      {isCorrected && (
        <>
          <TextField
            label={t("verify.coordinates")}
            hint={position ? undefined : t("verify.coordinatesHelp")}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
            testID="verify-coordinates"
          />
          <Map
            markers={markersOf({ ...alarm, confirmed: position })}
            track={track}
            onPress={(tapped) => setTyped(formatDecimal(tapped))}
            style={styles.map}
            accessibilityLabel={t("verify.map")}
            testID="verify-map"
          />
          {position && <Reading position={position} latest={latest} />}
        </>
      )}
    </MoveDialog>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.card, overflow: "hidden" },
});
