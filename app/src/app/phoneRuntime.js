import { openDatabase } from "~/db/openDatabase";
import { createEngine } from "~/engine/createEngine";
import { systemClock } from "~/engine/systemClock";
import { deviceLanguage } from "~/i18n";
import { batteryPct } from "~/lib/battery";
import { createLogger } from "~/lib/logger";
import { notify } from "~/lib/notices";
import withdrawWhenUntrue from "~/lib/notices/withdrawWhenUntrue";
import { onFixes, setDemand } from "~/location/tracker";

import { connect, newId } from "./connect";

// This runs with or without a screen: keep React and the stores out of it.
export const connection = connect("device");

export const engine = createEngine({
  connection,
  clock: systemClock,
  openDatabase,
  newId,
  log: createLogger("engine"),
  device: { setDemand, batteryPct, language: deviceLanguage, notify },
});

onFixes(engine.acceptFixes);
withdrawWhenUntrue(engine);

engine.start();
