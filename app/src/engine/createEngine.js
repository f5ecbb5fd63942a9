import { NO_ALARM_SHOWN } from "./alarm/createAlarmSender.js";
import { createAccount } from "./createAccount.js";
import { createFixes } from "./createFixes.js";
import { NOT_RECORDING } from "./routes/createRecorder.js";
import { NO_ROUTES_LOADED } from "./routes/createRouteList.js";
import { createDatabase } from "./storage/createDatabase.js";
import {
  forgetDeletedAccounts,
  forgetEverything,
  forgetWhatIsSent,
} from "./storage/forget.js";
import { createEmitter } from "./support/emitter.js";
import { createFacade } from "./support/facade.js";
import { watchClock } from "./support/watchedClock.js";

/**
 * The phone's alarm, recorder and routes, for whoever is signed in. Takes
 * `{connection, clock, openDatabase, device, newId, log}`. The database is
 * never opened for an operator or while signed out.
 */
export function createEngine({ openDatabase, ...given }) {
  const { connection, device, log } = given;
  const { session } = connection;
  const clock = watchClock(given.clock);
  const withSql = createDatabase(openDatabase);
  const lastFix = createFixes(clock);
  const points = createEmitter();
  const [alarm, attachAlarm] = createFacade(NO_ALARM_SHOWN, [
    "holdBegan",
    "holdReleased",
    "press",
    "retry",
    "cancel",
    "dismiss",
  ]);
  const [recorder, attachRecorder] = createFacade(NOT_RECORDING, [
    "start",
    "pause",
    "resume",
    "setShared",
    "stop",
  ]);
  const [routes, attachRoutes] = createFacade(NO_ROUTES_LOADED, [
    "refresh",
    "points",
    "rename",
    "remove",
  ]);
  const demands = {};
  let owner = null;
  let account = null;
  let starting;

  /** Raises before it lowers, so that the task does not stop between two needs. */
  function setDemands(wanted) {
    const entries = Object.entries(wanted).sort(([, a], [, b]) => b - a);
    for (const [name, on] of entries) {
      if (demands[name] === on) continue;
      demands[name] = on;
      device.setDemand(name, on);
    }
  }

  const erase = (forget, whose) =>
    withSql((sql) => forget(sql, whose)).catch(({ message }) =>
      log.error("An account's data was not erased", { message }),
    );

  function openAccount(whose) {
    const opened = createAccount({
      ...given,
      ...whose,
      clock,
      withSql,
      lastFix,
      onPoint: points.emit,
      onDemands: setDemands,
    });
    opened.ready.then(() => erase(forgetDeletedAccounts, whose));
    return opened;
  }

  function closeAccount(signedOutReason) {
    account.close();
    const isDeleted = signedOutReason === "deleted";
    erase(isDeleted ? forgetEverything : forgetWhatIsSent, owner);
  }

  function followSession() {
    const { phase, user, signInId, signedOutReason } = session.getState();
    const next =
      user?.role === "user"
        ? { userId: user.id, phone: user.phone, signInId }
        : null;
    if (phase === "loading" || (next && next.signInId === owner?.signInId))
      return;

    if (owner) closeAccount(signedOutReason);
    owner = next;
    account = owner && openAccount(owner);
    if (!account) setDemands({ alarm: false, route: false });
    attachAlarm(account?.alarm);
    attachRecorder(account?.recorder);
    attachRoutes(account?.routes);
  }

  async function begin() {
    session.subscribe(followSession);
    connection.socket.on("open", () => pump("reconnected"));
    followSession();
    await session.load();
  }

  async function start() {
    await (starting ??= begin());
    await account?.ready;
  }

  /** Does whatever is due. Safe to call at any time and from anywhere. */
  async function pump(reason) {
    await start();
    // Timers may be stopped, so the task is what retries a locked keychain.
    await session.load();
    await account?.pump(reason);
  }

  return {
    start,
    pump,
    fixes: lastFix.observable,
    alarm,
    recorder: { ...recorder, onPoint: points.subscribe },
    routes,

    /** Stores the fixes, then pumps, so that a background task that awaits this has done both. */
    async acceptFixes(given) {
      const fixes = lastFix.accept(given);
      await (starting ??= begin());
      await account?.acceptFixes(fixes);
      await pump("task");
      // The task must not take "no demands yet" for "nothing left to do".
      if (session.getState().unreadable) throw new Error("Keychain unreadable");
    },

    async hasUnsent() {
      await start();
      return account?.hasUnsent() ?? false;
    },
  };
}
