import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { raiseToast } from "~/stores";

import Strip from "./Strip";
import { useWaiting } from "./Waiting";

/** It sits at the foot, so that its arrival moves no button from under a finger. */
export default function AttentionBar({ onOpen }) {
  const { t } = useTranslation("console");
  const waiting = useWaiting();
  // The caller is told that this bar was seen, so no toast may cover it.
  useEffect(() => () => raiseToast(0), []);
  return (
    <View onLayout={({ nativeEvent }) => raiseToast(nativeEvent.layout.height)}>
      {waiting && (
        <Strip
          tone="danger"
          icon="bell-ring"
          title={waiting.title}
          message={waiting.names}
          action={{
            label: t("open"),
            onPress: () => onOpen("AlarmCase", waiting.id),
            testID: "console-attention-open",
          }}
          testID="console-attention"
        />
      )}
    </View>
  );
}
