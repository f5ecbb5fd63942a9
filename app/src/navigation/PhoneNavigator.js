import { hasProfile } from "@mountain-rescue/core/account/profile";
import { useTranslation } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import Alarm from "~/scenes/Alarm";
import Home from "~/scenes/Home";
import Position from "~/scenes/Position";
import Privacy from "~/scenes/Privacy";
import Profile from "~/scenes/Profile";
import ProfileSetup from "~/scenes/ProfileSetup";
import RouteDetail from "~/scenes/RouteDetail";
import Routes from "~/scenes/Routes";
import TrackMe from "~/scenes/TrackMe";
import { useSession } from "~/stores";

import Navigation, { Stack } from "./Navigation";
import TabNavigator from "./TabNavigator";
import useShowAlarm from "./useShowAlarm";

const TABS = { Home, Routes, Profile };

/** The bottom of the stack, which stays mounted under every other screen. */
function Start() {
  const isSetUp = useSession(({ user }) => Boolean(user) && hasProfile(user));
  useShowAlarm();
  return isSetUp ? <TabNavigator scenes={TABS} /> : <ProfileSetup />;
}

export default function PhoneNavigator() {
  const { t } = useTranslation();
  const screen = (name, scene, title) => (
    <Stack.Screen
      name={name}
      component={scene}
      options={{ title: t(`screens.${title}`) }}
    />
  );
  return (
    <GestureHandlerRootView>
      <Navigation>
        <Stack.Screen
          name="Tabs"
          component={Start}
          options={{ headerShown: false }}
        />
        {screen("Alarm", Alarm, "alarm")}
        {screen("Position", Position, "position")}
        {screen("TrackMe", TrackMe, "trackMe")}
        {screen("RouteDetail", RouteDetail, "route")}
        {screen("Privacy", Privacy, "privacy")}
      </Navigation>
    </GestureHandlerRootView>
  );
}
