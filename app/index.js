// The system can wake the app for the location task alone, with no screen, so
// the task and the engine that it feeds come before anything of React.
import "~/location/task";
import "~/app/phoneRuntime";

import { registerRootComponent } from "expo";

import PhoneRoot from "~/app/PhoneRoot";

registerRootComponent(PhoneRoot);
