import { useTranslation } from "react-i18next";

import useHasProfile from "~/hooks/useHasProfile";
import Profile from "~/scenes/Profile";
import RouteDetail from "~/scenes/RouteDetail";
import Routes from "~/scenes/Routes";

import Header from "./Header";
import Navigation from "./Navigation";
import { privacyScreen, tabsScreen, titledScreen } from "./screens";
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
  const isSetUp = useHasProfile();
  if (isSetUp) return <TabNavigator scenes={TABS} />;
  return (
    <>
      <Header title={t("screens.profileSetup")} />
      <Profile />
    </>
  );
}

export default function PortalNavigator() {
  return (
    <Navigation paths={PATHS}>
      {tabsScreen(Start)}
      {titledScreen("RouteDetail", RouteDetail, "route")}
      {privacyScreen()}
    </Navigation>
  );
}
