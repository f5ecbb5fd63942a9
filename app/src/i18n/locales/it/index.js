import alarm from "./alarm.json";
import common from "./common.json";
import operatorConsole from "./console.json";
import geo from "./geo.json";
import home from "./home.json";
import map from "./map.json";
import notices from "./notices.json";
import permissions from "./permissions.json";
import position from "./position.json";
import privacy from "./privacy.json";
import profile from "./profile.json";
import routes from "./routes.json";
import signIn from "./signIn.json";

export default {
  alarm,
  common,
  console: operatorConsole,
  geo,
  home,
  map,
  notices,
  permissions,
  position,
  privacy,
  profile,
  routes,
  signIn,
};
