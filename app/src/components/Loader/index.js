import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "~/theme";

export default function Loader() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={tones.primary.ink}
      accessibilityLabel={t("loading")}
      style={styles.loader}
    />
  );
}

const styles = StyleSheet.create({ loader: { flexGrow: 1, padding: 24 } });
