import { randomInt, randomUUID } from "node:crypto";

import { isOpen } from "@mountain-rescue/core/alarm/status";

import { issueCode } from "../../accounts/codes.js";
import { readSettings } from "../../settings.js";
import { addressOf } from "../address.js";
import { withDatabase } from "../database.js";
import { SetupError } from "../SetupError.js";
import { pause, watchForStop } from "../stopSignal.js";
import { createApiClient } from "./apiClient.js";
import { characterOf } from "./cast.js";
import { readGpx } from "./readGpx.js";
import { startWalker } from "./walker.js";
import { generatedWalk, recordedWalks } from "./walks.js";

const STEP_MS = 5000;

export async function simulate({ gpx, count, alarmAfter, duration }) {
  const address = addressOf(readSettings(process.env, { demo: true }));
  const walks = gpx
    ? recordedWalks(readGpx(gpx), count)
    : Array.from({ length: count }, (_, index) => generatedWalk(index));
  const { demo } = await createApiClient(address)("GET", "/config.json");
  if (!demo) throw new SetupError(`The server at ${address} is not a demo.`);

  const stop = watchForStop();
  const clients = await signIn(address, count);
  const began = Date.now();
  const plan = {
    alarmAt: began + alarmAfter * 1000,
    endAt: began + (duration ?? Infinity) * 1000,
    stop,
  };
  await Promise.all(
    walks.map((walk, index) =>
      play(clients[index], walk, characterOf(index), plan),
    ),
  );
}

/** Codes come from the database, so that no SMS is asked for and no limit applies. */
async function signIn(address, count) {
  // New numbers each time: an earlier run's alarms may still be open.
  const first = randomInt(1000, 100_000 - count);
  const accounts = await withDatabase({ demo: true }, (db) =>
    Promise.all(
      Array.from({ length: count }, async (_, index) => {
        const phone = `+3933300${String(first + index).padStart(5, "0")}`;
        return { phone, code: await issueCode(db, phone, Date.now()) };
      }),
    ),
  );
  const call = createApiClient(address);
  return Promise.all(
    accounts.map(async (account) => {
      const body = { ...account, deviceId: randomUUID() };
      const { token } = await call("POST", "/auth/sms/verify", body).catch(
        explainOtherDatabase,
      );
      return createApiClient(address, token);
    }),
  );
}

function explainOtherDatabase(error) {
  if (!["wrong_code", "code_expired"].includes(error.code)) throw error;
  throw new SetupError(
    "The running demo uses another database. Give simulate the same DATA_DIR or DATABASE_URL.",
  );
}

async function play(call, walk, { profile, details }, plan) {
  const { alarmAt, endAt, stop } = plan;
  const say = (text) =>
    console.log(`${profile.firstName} ${profile.lastName}: ${text}`);
  await call("PUT", "/profile", profile);
  const walker = await startWalker(call, walk);
  say("walking, with the route shared");

  let alarm = null;
  for (;;) {
    if (alarm) {
      const { status } = alarm;
      alarm = await walker.sendPosition();
      if (alarm.status !== status) say(`alarm ${alarm.status}`);
      if (!isOpen(alarm.status)) break;
    } else if (Date.now() >= alarmAt) {
      alarm = await walker.raiseAlarm(details);
      say(`alarm ${alarm.id} raised at ${placeOf(alarm)}`);
    }
    if (Date.now() >= endAt) break;

    const dueAt = Math.min(endAt, alarm ? Infinity : alarmAt);
    const waitMs = Math.min(STEP_MS, dueAt - Date.now());
    if (!(await pause(waitMs, stop))) break;
    await walker.uploadTrail();
  }

  await walker.endRoute();
  if (alarm && isOpen(alarm.status)) say("gone silent; the alarm stays open");
}

const placeOf = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
