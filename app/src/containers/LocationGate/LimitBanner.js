import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import Banner from "~/components/Banner";
import Touchable from "~/components/Touchable";
import { openSettings } from "~/permissions/locationAccess";

/**
 * `cause` is "approximate" or "off". The whole strip is the link, to leave the
 * room to the screen beneath it.
 */
export default function LimitBanner({ cause }) {
  const { t } = useTranslation("permissions");
  return (
    <Touchable
      accessibilityRole="button"
      testID={`location-${cause}`}
      onPress={() => openSettings()}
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
