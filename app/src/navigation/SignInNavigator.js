import { useTranslation } from "react-i18next";

import Privacy from "~/scenes/Privacy";
import Welcome from "~/scenes/Welcome";

import Navigation, { Stack } from "./Navigation";

export default function SignInNavigator() {
  const { t } = useTranslation();
  return (
    <Navigation>
      <Stack.Screen
        name="Welcome"
        component={Welcome}
        options={{ title: t("appName") }}
      />
      <Stack.Screen
        name="Privacy"
        component={Privacy}
        options={{ title: t("screens.privacy") }}
      />
    </Navigation>
  );
}
