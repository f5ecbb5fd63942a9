import { act } from "@testing-library/react-native";

import { createEmitter } from "~/engine/support/emitter";

import { renderApp } from "./renderApp";

const MARCO = {
  id: "marco",
  role: "operator",
  firstName: "Marco",
  lastName: "Bianchi",
};
const AT = "2027-01-06T10:00:00.000Z";
const POSITION = { lat: 46.4983, lon: 11.8106, accuracyM: 8, altitudeM: 2240 };

export const NOW = Date.parse("2027-01-06T10:03:00Z");
export const TRENTINO = {
  id: "trentino",
  name: "Soccorso Alpino Trentino",
  phone: "000",
};

/** An alarm as the server gives it to an operator. */
export const alarmOf = (fields) => ({
  id: "first",
  version: 1,
  status: "received",
  attention: null,
  needsAttention: Boolean(fields?.attention),
  ...POSITION,
  positionAt: AT,
  latest: { ...POSITION, timestamp: AT },
  confirmed: null,
  called112: true,
  tags: ["injured"],
  peopleCount: 2,
  batteryPct: 40,
  language: "de",
  createdAt: AT,
  pressedAt: AT,
  lastPressedAt: AT,
  lastContactAt: AT,
  caller: {
    firstName: "Anna",
    lastName: "Rossi",
    phone: "+393471234567",
    birthDate: "1990-05-01",
    emergencyContactPhone: "+390461123456",
    medicalNotes: "Asthma",
  },
  events: [],
  suggestedBodies: [TRENTINO],
  ...fields,
});

/**
 * The console on a phone, with its real feed, over canned replies. Gives the
 * `post` spy, and `serve`, which changes the replies and sends a frame. A reply
 * named by its path is given as it is, so it may be a promise.
 */
export function renderConsole(firstReplies) {
  let replies = { open: [], standDown: [], refusal: null, ...firstReplies };
  const frames = createEmitter();
  const find = (id) =>
    [...replies.open, ...replies.standDown].find((alarm) => alarm.id === id);

  async function get(path) {
    if (replies.refusal) throw replies.refusal;
    if (path in replies) return replies[path];
    if (path === "/rescue-bodies") return [TRENTINO];
    const [, list] = path.split("status=");
    return replies[list] ?? find(path.replace("/alarms/", "")) ?? [];
  }
  const post = jest.fn(async (path) => find(path.split("/")[2]));
  const on = (name, listener) =>
    frames.subscribe(({ event, data }) => event === name && listener(data));

  const connection = {
    api: { get, post },
    socket: { on },
    serverNow: () => NOW,
  };
  renderApp({ user: MARCO, services: { connection } });
  return {
    post,
    serve: (next, frame = { event: "alarm:new" }) =>
      act(async () => {
        replies = { ...replies, ...next };
        frames.emit(frame);
      }),
  };
}
