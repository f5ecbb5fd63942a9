import { isMeasurable } from "@mountain-rescue/core/track/figures";
import { memo } from "react";
import { StyleSheet } from "react-native";

import Map from "~/containers/Map";

/** A Map with the person on it, greyed when the fix is old, and where their `track` began. */
function UserMap({ fix, isStale, track, ...map }) {
  // A cold receiver's first fixes can be kilometres out, and the line omits them.
  const first = track?.find(isMeasurable) ?? track?.[0];
  const markers = [
    first && { ...first, accuracyM: null, id: "start", kind: "start" },
    fix && { ...fix, id: "user", kind: isStale ? "stale" : "user" },
  ].filter(Boolean);
  return <Map markers={markers} track={track} style={styles.map} {...map} />;
}

// The screens around it redraw every second, to keep their clocks running.
export default memo(UserMap);

const styles = StyleSheet.create({ map: { flex: 1 } });
