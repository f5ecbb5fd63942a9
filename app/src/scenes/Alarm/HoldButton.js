import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import Dialog from "~/components/Dialog";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { confirm } from "~/lib/haptics";
import { createStyles, radius, useTheme } from "~/theme";

import assistiveProps from "./assistiveProps";
import HoldRing from "./HoldRing";
import useHold, { HOLD_SECONDS } from "./useHold";

export default function HoldButton({ onHoldStart, onHoldAbort, onSend }) {
  const styles = useStyles();
  const { t } = useTranslation("alarm");
  const color = useTheme().tones.danger.on;
  const [isAsking, setAsking] = useState(false);

  function send() {
    onSend();
    confirm();
  }
  const { gesture, secondsLeft, wasTooShort } = useHold({
    onHoldStart,
    onHoldAbort,
    onSend: send,
  });
  const hint = secondsLeft
    ? "hold.release"
    : wasTooShort
      ? "hold.tooShort"
      : "hold.hint";

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="button"
          accessibilityLabel={t("hold.send")}
          style={styles.button}
          testID="alarm-hold"
          {...assistiveProps(() => setAsking(true))}
        >
          <View style={styles.symbol}>
            {secondsLeft ? (
              <HoldRing secondsLeft={secondsLeft} color={color} />
            ) : (
              <Icon name="alarm-light" size={48} color={color} />
            )}
          </View>
          <View style={styles.words}>
            <Text variant="title" style={{ color }} maxFontSizeMultiplier={1.5}>
              {t(secondsLeft ? "hold.keepHolding" : "hold.send")}
            </Text>
            <Text style={{ color }} maxFontSizeMultiplier={1.5}>
              {t(hint, { seconds: HOLD_SECONDS })}
            </Text>
          </View>
        </View>
      </GestureDetector>
      {isAsking && (
        <Dialog
          title={t("hold.question")}
          confirm={{
            tone: "danger",
            icon: "alarm-light",
            label: t("hold.send"),
            onPress: send,
          }}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ tones }) => ({
  button: {
    minHeight: 112,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 16,
    borderRadius: radius.big,
    backgroundColor: tones.danger.fill,
  },
  // A browser ends a touch whose element is replaced, so the parts take none.
  symbol: { width: 72, alignItems: "center", pointerEvents: "none" },
  words: { flex: 1, pointerEvents: "none" },
}));
