import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Problem from "~/components/Problem";
import RouteNameDialog from "~/containers/RouteNameDialog";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { formatDateTime } from "~/i18n/format";

// The next step from each status, named as the recorder's method is.
const STEPS = {
  none: { step: "start", icon: "play", tone: "success" },
  recording: { step: "pause", icon: "pause", mode: "outlined" },
  paused: { step: "resume", icon: "play", tone: "success" },
};

export default function Controls({ route }) {
  const { t } = useTranslation("routes");
  const navigation = useNavigation();
  const { recorder } = useServices();
  const [isNaming, setIsNaming] = useState(false);
  const { step, ...look } = STEPS[route?.status ?? "none"];
  const next = useAction(() =>
    route ? recorder[step]() : recorder.start(formatDateTime(Date.now())),
  );
  // The 12-hour cap can end the route while its name is being asked.
  if (isNaming && !route) setIsNaming(false);

  async function save(name) {
    navigation.replace("RouteDetail", { id: await recorder.stop(name) });
  }

  return (
    <>
      <Problem message={next.problem} />
      <View style={styles.row}>
        <Button
          {...look}
          label={t(`track.${step}`)}
          onPress={next.run}
          style={styles.button}
          testID={`track-${step}`}
        />
        {route && (
          <Button
            icon="stop"
            tone="closing"
            label={t("track.stop")}
            onPress={() => setIsNaming(true)}
            style={styles.button}
            testID="track-stop"
          />
        )}
      </View>
      {isNaming && route && (
        <RouteNameDialog
          title={t("track.stopTitle")}
          name={route.name}
          onSave={save}
          dismissLabel={t("track.keepRecording")}
          onDismiss={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  button: { flex: 1, minHeight: 56 },
});
