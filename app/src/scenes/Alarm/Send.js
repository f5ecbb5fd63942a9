import { TAGS } from "@mountain-rescue/core/alarm/status";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import Button from "~/components/Button";
import ChoiceRow from "~/components/ChoiceRow";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import useServices from "~/hooks/useServices";

import HoldButton from "./HoldButton";
import PeopleCount from "./PeopleCount";
import Whereabouts from "./Whereabouts";

const TAG_ICONS = {
  injured: "bandage",
  lost: "map-marker-question",
  stuck: "slope-downhill",
  other: "dots-horizontal-circle",
};

/** Step 2. Everything has a default, so the hold alone is enough. */
export default function Send({ gps, draft, onSend, onBack }) {
  const { t } = useTranslation("alarm");
  const { alarm } = useServices();
  const [details, setDetails] = useState(draft);
  // Larger type gets one column, in which no word has to break.
  const minWidth = useWindowDimensions().fontScale > 1.15 ? "100%" : 164;
  const change = (fields) => setDetails({ ...details, ...fields });
  const tick = (tag, on) =>
    change({
      tags: TAGS.filter((each) =>
        each === tag ? on : details.tags.includes(each),
      ),
    });

  // A hold that loses its screen never reports its end, and would keep the GPS
  // on and the uploads waiting.
  useEffect(() => () => void alarm.holdReleased(), [alarm]);

  const hold = (
    <HoldButton
      onHoldStart={alarm.holdBegan}
      onHoldAbort={alarm.holdReleased}
      onSend={() => onSend(details)}
    />
  );

  return (
    <Screen footer={hold} testID="alarm-step-2">
      <Whereabouts gps={gps} />
      {!draft.called112 && (
        <ChoiceRow
          icon="phone-check"
          label={t("called.gotThrough")}
          checked={details.called112}
          onChange={(called112) => change({ called112 })}
          testID="alarm-got-through"
        />
      )}
      <Text variant="heading" tone="primary" role="heading" aria-level={2}>
        {t("whatHappened")}
      </Text>
      <View style={styles.tags}>
        {TAGS.map((tag) => (
          <ChoiceRow
            key={tag}
            icon={TAG_ICONS[tag]}
            label={t(`tags.${tag}`)}
            checked={details.tags.includes(tag)}
            onChange={(on) => tick(tag, on)}
            style={[styles.tag, { minWidth }]}
            testID={`alarm-tag-${tag}`}
          />
        ))}
      </View>
      <PeopleCount
        value={details.peopleCount}
        onChange={(peopleCount) => change({ peopleCount })}
      />
      {onBack && (
        <Button mode="outlined" label={t("backToStatus")} onPress={onBack} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tag: { flexGrow: 1, flexBasis: "45%" },
});
