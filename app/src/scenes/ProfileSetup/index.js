import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import ProfileForm from "~/containers/ProfileForm";
import Header from "~/navigation/Header";

export default function ProfileSetup() {
  const { t } = useTranslation("signIn");
  const navigation = useNavigation();
  return (
    <>
      <Header title={t("screens.profileSetup")} />
      <Screen testID="profile-setup">
        {/* Someone may install the app only once they are in trouble. */}
        <Button
          mode="outlined"
          tone="danger"
          icon="alarm-light"
          label={t("profile.alarmNow")}
          onPress={() => navigation.navigate("Alarm")}
          testID="profile-setup-alarm"
        />
        <Text>{t("profile.why")}</Text>
        <ProfileForm />
      </Screen>
    </>
  );
}
