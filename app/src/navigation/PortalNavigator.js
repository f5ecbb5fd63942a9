import { hasProfile } from "@mountain-rescue/core/account/profile";
import { useTranslation } from "react-i18next";

import Privacy from "~/scenes/Privacy";
import Profile from "~/scenes/Profile";
import RouteDetail from "~/scenes/RouteDetail";
import Routes from "~/scenes/Routes";
import { useSession } from "~/stores";

import Header from "./Header";
import Navigation, { Stack } from "./Navigation";
import TabNavigator from "./TabNavigator";

const TABS = { Routes, Profile };

const PATHS = {
  path: "portal",
  // A link straight to a route still has the list beneath it to go back to.
  initialRouteName: "Tabs",
  screens: {
    Tabs: { screens: { Routes: "", Profile: "profile" } },
    RouteDetail: "routes/:id",
    Privacy: "privacy",
  },
};

function Start() {
  const { t } = useTranslation();
  const isSetUp = useSession(({ user }) => Boolean(user) && hasProfile(user));
  if (isSetUp) return <TabNavigator scenes={TABS} />;
  return (
    <>
      <Header title={t("screens.profileSetup")} />
      <Profile />
    </>
  );
}

export default function PortalNavigator() {
  const { t } = useTranslation();
  return (
    <Navigation paths={PATHS}>
      <Stack.Screen
        name="Tabs"
        component={Start}
        options={{ headerShown: false }}
      />
      <Stack.Screen
        name="RouteDetail"
        component={RouteDetail}
        options={{ title: t("screens.route") }}
      />
      <Stack.Screen
        name="Privacy"
        component={Privacy}
        options={{ title: t("screens.privacy") }}
      />
    </Navigation>
  );
}
