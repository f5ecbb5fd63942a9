import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Text from "~/components/Text";
import useServices from "~/hooks/useServices";

const LIMITS = {
  call112: "phone",
  italyOnly: "map-marker-radius",
  needs: "satellite-variant",
};

export default function Intro() {
  const { t } = useTranslation("signIn");
  const { isPhone } = useServices();
  return (
    <>
      <Text variant="display" role="heading" aria-level={2}>
        {t("welcome")}
      </Text>
      <Text>{t(isPhone ? "purpose" : "portalPurpose")}</Text>
      <Card>
        {Object.entries(LIMITS).map(([limit, icon]) => (
          <View key={limit} style={styles.limit}>
            <Icon name={icon} tone="closing" />
            <Text variant="secondary" style={styles.words}>
              {t(`limits.${limit}`)}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  limit: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  words: { flex: 1 },
});
