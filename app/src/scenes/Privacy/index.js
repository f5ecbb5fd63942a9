import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import Screen from "~/components/Screen";
import Text from "~/components/Text";

const SECTIONS = ["kept", "alarm", "sharing", "others", "deletion", "credits"];

export default function Privacy() {
  const { t } = useTranslation("privacy");
  return (
    <Screen testID="privacy-screen">
      <Banner icon="shield-lock" title={t("lead")} />
      {SECTIONS.map((section) => (
        <Card key={section} title={t(`${section}.title`)}>
          <Text style={styles.text}>{t(`${section}.text`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { padding: 12 } });
