import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";
import { AppState } from "react-native";

// Browsers refuse a wake lock when the page is hidden or the battery is low.
const ignoreRefusal = () => {};

/** Keeps the screen lit while `on` is true and the caller is mounted. */
export function useStayAwake(on) {
  const tag = useId();

  useEffect(() => {
    if (!on) return undefined;
    const hold = () => activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    let held = hold();
    // A browser drops the lock each time its tab is hidden.
    const returns = AppState.addEventListener("change", (state) => {
      if (state === "active") held = hold();
    });
    return () => {
      returns.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  }, [on, tag]);
}
