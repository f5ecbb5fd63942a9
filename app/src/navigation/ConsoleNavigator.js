import { useTranslation } from "react-i18next";

import useServices from "~/hooks/useServices";
import AlarmCase from "~/scenes/AlarmCase";
import Console from "~/scenes/Console";
import ConsoleData from "~/scenes/Console/ConsoleData";
import useQueue from "~/scenes/Console/useQueue";
import Queue from "~/scenes/Queue";
import SharedRoute from "~/scenes/SharedRoute";

import Navigation, { Stack } from "./Navigation";

const PATHS = {
  screens: {
    Console: {
      initialRouteName: "Queue",
      screens: {
        Queue: "portal",
        AlarmCase: "portal/alarms/:id",
        SharedRoute: "portal/shared/:id",
      },
    },
  },
};

/** The frame wraps the whole stack, so no screen can lose its warnings. */
function Panes() {
  const { t } = useTranslation("console");
  const count = useQueue(({ ringing }) => ringing.length);
  const screenOptions = ({ route }) => ({
    headerShown: false,
    animation: "none",
    // The count shows on the browser's tab while another is in front.
    title: `${count ? `(${count}) ` : ""}${t(`titles.${route.name}`)}`,
  });
  return (
    <Stack.Navigator
      screenOptions={screenOptions}
      layout={(props) => <Console {...props} />}
    >
      <Stack.Screen name="Queue" component={Queue} />
      <Stack.Screen name="AlarmCase" component={AlarmCase} />
      <Stack.Screen name="SharedRoute" component={SharedRoute} />
    </Stack.Navigator>
  );
}

export default function ConsoleNavigator() {
  const { isPhone } = useServices();
  return (
    <ConsoleData>
      <Navigation paths={isPhone ? undefined : PATHS}>
        <Stack.Screen
          name="Console"
          component={Panes}
          options={{ headerShown: false }}
        />
      </Navigation>
    </ConsoleData>
  );
}
