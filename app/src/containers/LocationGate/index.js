import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import Loader from "~/components/Loader";
import { canLocate } from "~/permissions/accessStore";
import {
  locationAccess,
  recheckLocationAccess,
} from "~/permissions/locationAccess";

import BackgroundPage from "./BackgroundPage";
import BlockedPage from "./BlockedPage";
import LimitBanner from "./LimitBanner";
import ReasonPage from "./ReasonPage";
import useOffer from "./useOffer";

/**
 * Shows its children once the app may use location. Only a missing permission
 * blocks them for good: an approximate position, or none, still serves an
 * alarm. With `background`, it first offers background location, once. While
 * they are `inUse`, by an alarm or a route, it only warns: nothing may hide
 * Cancel or Stop.
 */
export default function LocationGate({ background, inUse, children }) {
  const access = useStore(locationAccess);
  const { foreground } = access;
  const offer = useOffer("background");
  // Switching location off must not take away a screen that has been reached.
  const [isThrough, setThrough] = useState(false);
  if ((canLocate(access) || inUse) && !isThrough) setThrough(true);

  useEffect(() => {
    recheckLocationAccess();
  }, []);

  if (!inUse) {
    if (foreground === "unknown") return <Loader />;
    if (foreground === "undetermined") return <ReasonPage />;
    if (foreground === "refused") {
      return <BlockedPage cause="refused" canAskAgain={access.canAskAgain} />;
    }
    if (foreground === "off" && !isThrough) {
      return <BlockedPage cause="off" onContinue={() => setThrough(true)} />;
    }
    const canOffer = canLocate(access) && access.background === "undetermined";
    if (background && canOffer && offer.isOpen) {
      return <BackgroundPage onAnswered={offer.close} />;
    }
  }
  return (
    <View style={styles.page}>
      <LimitBanner foreground={foreground} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
