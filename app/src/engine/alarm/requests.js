import { ageS } from "@mountain-rescue/core/alarm/chooseFix";
import { isOpen } from "@mountain-rescue/core/alarm/status";

import { isTransient } from "../connection/ApiError.js";
import { waitAtMost } from "../support/timer.js";

const STORAGE_GRACE_MS = 300;
// Keeps a request under 1 kB.
const POSITIONS_PER_REQUEST = 6;

const placeOf = ({ lat, lon, accuracyM, altitudeM, mocked }) => ({
  lat,
  lon,
  accuracyM,
  altitudeM,
  mocked,
});
const NO_PLACE = { lat: null, lon: null, accuracyM: null };

/** The alarm's four requests. Each tells the store what came of it, and throws if it failed. */
export function createRequests({ connection, clock, store, device, readings }) {
  const { api } = connection;
  const { dispatch } = store;
  const told = (alarm) => ({
    alarm,
    serverAheadMs: connection.serverNow() - clock.now(),
  });

  function bodyOf({ id, details, pressedAt, replaces }, { fix, batteryPct }) {
    const now = clock.now();
    return {
      id,
      ...details,
      ...(fix ? placeOf(fix) : NO_PLACE),
      ...(fix && { fixAgeS: ageS(fix.timestamp, now) }),
      pressedAgoS: ageS(pressedAt, now),
      batteryPct,
      language: device.language(),
      replaces: replaces.length > 1 ? replaces : replaces[0],
    };
  }

  async function raise(signal) {
    dispatch({ type: "pressTried" });
    await waitAtMost(clock, STORAGE_GRACE_MS, store.saved());
    const { press } = store.getState();
    if (!press || signal.aborted) return;

    const { fix, batteryPct } = readings();
    try {
      const body = bodyOf(press, { fix, batteryPct });
      const alarm = await api.post("/alarms", body, { signal });
      dispatch({
        type: "pressAccepted",
        pressId: press.id,
        fix,
        ...told(alarm),
      });
    } catch (error) {
      if (!signal.aborted) dispatch({ type: "pressFailed" });
      throw error;
    }
  }

  async function cancel(signal) {
    const [id] = store.getState().cancel.ids;
    dispatch({ type: "cancelTried" });
    const reply = await api
      .post(`/alarms/${id}/cancel`, {}, { signal })
      .catch((error) => {
        // Closed first: show how it ended.
        if (error.status === 409) return api.get(`/alarms/${id}`, { signal });
        throw error;
      });
    // For an alarm that it never saw, the server gives only the id and status.
    dispatch({ type: "cancelAccepted", id, ...(reply.events && told(reply)) });
  }

  async function report(signal) {
    const { alarm, sharing } = store.getState();
    const batch = sharing.queue.slice(-POSITIONS_PER_REQUEST);
    const positions = batch.map((fix) => ({
      seq: fix.seq,
      ...placeOf(fix),
      ageS: ageS(fix.timestamp, clock.now()),
    }));
    const body = { positions, batteryPct: readings().batteryPct };
    dispatch({ type: "positionsTried" });

    const seqs = batch.map(({ seq }) => seq);
    const accepted = { type: "positionsAccepted", seqs };
    try {
      const path = `/alarms/${alarm.id}/positions`;
      const reply = await api.post(path, body, { signal });
      dispatch(accepted, { type: "reported", ...told(reply) });
    } catch (error) {
      // A batch that is refused for good must not block the positions after it.
      if (!isTransient(error)) dispatch(accepted);
      throw error;
    }
  }

  /** Follows the open alarm, or looks for one that was raised on another phone. */
  async function check(signal) {
    const { alarm } = store.getState();
    const which = isOpen(alarm?.status) ? alarm.id : "current";
    try {
      const reply = await api.get(`/alarms/${which}`, { signal });
      if (reply) dispatch({ type: "reported", ...told(reply) });
    } catch (error) {
      if (error.status === 404) dispatch({ type: "vanished" });
      throw error;
    }
  }

  return { raise, cancel, report, check };
}
