import Layout from "~/layout/Layout";
import { recheckTracker } from "~/location/tracker";
import PhoneNavigator from "~/navigation/PhoneNavigator";
import RootNavigator from "~/navigation/RootNavigator";
import {
  mirror,
  useAlarm,
  useFixes,
  useRecorder,
  useRoutes,
  useSession,
} from "~/stores";

import { connection, engine } from "./phoneRuntime";
import watchReturns from "./watchReturns";

mirror(useSession, connection.session);
mirror(useAlarm, engine.alarm);
mirror(useFixes, engine.fixes);
mirror(useRecorder, engine.recorder);
mirror(useRoutes, engine.routes);

watchReturns((reason) => {
  connection.wake();
  engine.pump(reason);
  if (reason === "foreground") recheckTracker();
});

const { alarm, recorder, routes, hasUnsent } = engine;
const services = {
  isPhone: true,
  connection,
  alarm,
  recorder,
  routes,
  hasUnsent,
};

export default function PhoneRoot() {
  return (
    <Layout services={services}>
      <RootNavigator UserNavigator={PhoneNavigator} />
    </Layout>
  );
}
