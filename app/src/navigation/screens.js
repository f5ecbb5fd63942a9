import i18n from "~/i18n";
import Privacy from "~/scenes/Privacy";

import { Stack } from "./Navigation";

// Elements, not components: a navigator takes only Stack.Screen as its children.

/** A screen under the header. `title` is a key of the `screens` texts. */
export const titledScreen = (name, scene, title, options) => (
  <Stack.Screen
    name={name}
    component={scene}
    options={{ title: i18n.t(`screens.${title}`), ...options }}
  />
);

/** The bottom of a stack, which brings its own header. */
export const tabsScreen = (scene) => (
  <Stack.Screen
    name="Tabs"
    component={scene}
    options={{ headerShown: false }}
  />
);

export const privacyScreen = () => titledScreen("Privacy", Privacy, "privacy");
