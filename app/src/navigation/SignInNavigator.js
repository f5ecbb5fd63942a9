import { useTranslation } from "react-i18next";

import Welcome from "~/scenes/Welcome";

import Navigation, { Stack } from "./Navigation";
import { privacyScreen } from "./screens";

export default function SignInNavigator() {
  const { t } = useTranslation();
  return (
    <Navigation>
      <Stack.Screen
        name="Welcome"
        component={Welcome}
        options={{ title: t("appName") }}
      />
      {privacyScreen()}
    </Navigation>
  );
}
