import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import Banner from "~/components/Banner";
import Touchable from "~/components/Touchable";
import { openSettings, requestForeground } from "~/permissions/locationAccess";

/**
 * Says what keeps the position from being exact, if anything does. The whole
 * strip is the link, to leave the room to the screen beneath it.
 */
export default function LimitBanner({ foreground }) {
  const { t } = useTranslation("permissions");
  if (foreground === "granted" || foreground === "unknown") return null;

  // An "only this time" permission runs out, and is then asked for afresh.
  const hasLapsed = foreground === "undetermined";
  const cause = hasLapsed ? "refused" : foreground;
  return (
    <Touchable
      accessibilityRole="button"
      testID={`location-${cause}`}
      onPress={hasLapsed ? requestForeground : openSettings}
    >
      <Banner
        tone="warning"
        title={t(`${cause}.title`)}
        message={t(`${cause}.tap`, { context: Platform.OS })}
        style={styles.strip}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ strip: { borderRadius: 0 } });
