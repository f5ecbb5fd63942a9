import { GestureHandlerRootView } from "react-native-gesture-handler";

import useHasProfile from "~/hooks/useHasProfile";
import Alarm from "~/scenes/Alarm";
import Home from "~/scenes/Home";
import Position from "~/scenes/Position";
import Profile from "~/scenes/Profile";
import ProfileSetup from "~/scenes/ProfileSetup";
import RouteDetail from "~/scenes/RouteDetail";
import Routes from "~/scenes/Routes";
import TrackMe from "~/scenes/TrackMe";

import Navigation from "./Navigation";
import { privacyScreen, tabsScreen, titledScreen } from "./screens";
import TabNavigator from "./TabNavigator";
import useShowAlarm from "./useShowAlarm";

const TABS = { Home, Routes, Profile };

/** The bottom of the stack, which stays mounted under every other screen. */
function Start() {
  const isSetUp = useHasProfile();
  useShowAlarm();
  return isSetUp ? <TabNavigator scenes={TABS} /> : <ProfileSetup />;
}

export default function PhoneNavigator() {
  return (
    <GestureHandlerRootView>
      <Navigation>
        {tabsScreen(Start)}
        {/* iOS would take a finger that drifts during the hold for a swipe back. */}
        {titledScreen("Alarm", Alarm, "alarm", { gestureEnabled: false })}
        {titledScreen("Position", Position, "position")}
        {titledScreen("TrackMe", TrackMe, "trackMe")}
        {titledScreen("RouteDetail", RouteDetail, "route")}
        {privacyScreen()}
      </Navigation>
    </GestureHandlerRootView>
  );
}
