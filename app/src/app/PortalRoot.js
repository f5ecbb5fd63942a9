import { createRemoteRoutes } from "~/engine/routes/createRemoteRoutes";
import Layout from "~/layout/Layout";
import PortalNavigator from "~/navigation/PortalNavigator";
import RootNavigator from "~/navigation/RootNavigator";
import { mirror, useRoutes, useSession } from "~/stores";

import { connect } from "./connect";
import watchReturns from "./watchReturns";

const connection = connect("portal");
const routes = createRemoteRoutes(connection);

mirror(useSession, connection.session);
mirror(useRoutes, routes);
watchReturns(() => connection.wake());
connection.session.load();

const services = { isPhone: false, connection, routes };

export default function PortalRoot() {
  return (
    <Layout services={services}>
      <RootNavigator UserNavigator={PortalNavigator} />
    </Layout>
  );
}
