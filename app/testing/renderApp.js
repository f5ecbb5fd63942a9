import { render } from "@testing-library/react-native";

import Layout from "~/layout/Layout";
import PhoneNavigator from "~/navigation/PhoneNavigator";
import RootNavigator from "~/navigation/RootNavigator";
import {
  useAlarm,
  useFixes,
  useRecorder,
  useRoutes,
  useSession,
} from "~/stores";

export const ANNA = {
  id: "anna",
  role: "user",
  phone: "+393471234567",
  firstName: "Anna",
  lastName: "Rossi",
  birthDate: "1990-05-01",
  emergencyContactPhone: "+390461123456",
  medicalNotes: null,
};

/**
 * Draws the phone app's screens over stores filled as given. Scenes only draw
 * and call, so `services` can be spies: the browser tests run the real ones.
 */
export function renderApp({
  user = ANNA,
  alarm = null,
  fix = null,
  recorder,
  routes = [],
  services,
}) {
  useSession.setState({ phase: user ? "signedIn" : "signedOut", user }, true);
  useAlarm.setState({ current: alarm });
  useFixes.setState({ latest: fix });
  useRecorder.setState({ route: null, ...recorder }, true);
  useRoutes.setState({ list: routes });
  return render(
    <Layout services={{ isPhone: true, connection: {}, ...services }}>
      <RootNavigator UserNavigator={PhoneNavigator} />
    </Layout>,
  );
}
