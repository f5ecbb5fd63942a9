import { registerRootComponent } from "expo";

// The portal never loads the phone's engine, so it needs no SQLite and runs in
// any number of tabs.
const root = window.location.pathname.startsWith("/app")
  ? import("~/app/PhoneRoot")
  : import("~/app/PortalRoot");

root.then((module) => registerRootComponent(module.default));
