import { CLOSE_REASONS, MOVE_TYPES } from "../alarm/moves.js";
import { ENDED_STATUSES, OPEN_STATUSES, TAGS } from "../alarm/status.js";
import {
  BODY_NAME_MAX_LENGTH,
  NOTE_MAX_LENGTH,
  POINTS_PER_REQUEST_MAX,
} from "../limits.js";
import { profileFields } from "./accounts.js";
import {
  boolean,
  described,
  integer,
  list,
  mocked,
  number,
  object,
  oneOf,
  orNull,
  position,
  positionFields,
  string,
  text,
  time,
  uuid,
} from "./parts.js";

const status = oneOf([...OPEN_STATUSES, ...ENDED_STATUSES]);

export const rescueBody = object({ id: string, name: string, phone: string });

const alarmPosition = orNull(object({ ...position.properties, mocked }));

const event = object({
  id: uuid,
  type: oneOf([...MOVE_TYPES, "raised", "pressedAgain", "cancel"]),
  at: time,
  forwardedTo: string,
  closeReason: string,
  byUserId: uuid,
  byName: orNull(string),
  note: orNull(string),
  position: alarmPosition,
});

export const alarm = object({
  id: uuid,
  userId: uuid,
  status,
  version: integer,
  lat: orNull(number),
  lon: orNull(number),
  accuracyM: orNull(number),
  altitudeM: orNull(number),
  positionAt: orNull(time),
  lowAccuracy: boolean,
  latest: alarmPosition,
  confirmed: alarmPosition,
  outsideItaly: orNull(boolean),
  nearBorder: boolean,
  called112: boolean,
  tags: list(oneOf(TAGS)),
  peopleCount: integer,
  batteryPct: orNull(number),
  language: orNull(string),
  operatorId: orNull(uuid),
  operatorName: orNull(string),
  forwardedTo: orNull(string),
  closeReason: orNull(string),
  pressedAgain: boolean,
  standDownPending: boolean,
  needsAttention: boolean,
  attention: orNull(
    oneOf(["unacknowledged", "pressedAgain", "abandoned", "standDown"]),
  ),
  pressedAt: time,
  lastPressedAt: time,
  lastContactAt: time,
  createdAt: time,
  updatedAt: time,
  endedAt: orNull(time),
  events: list(event),
  caller: described(
    object({ phone: orNull(string), ...profileFields }),
    "For operators",
  ),
  suggestedBodies: described(list(rescueBody), "For operators, best first"),
});

export const press = described(
  object({
    id: uuid,
    ...positionFields,
    mocked,
    keepEarlier: described(
      boolean,
      "On a second press, add to the open alarm's tags and never lower its count",
    ),
    called112: boolean,
    tags: list(oneOf(TAGS)),
    peopleCount: integer,
    fixAgeS: number,
    pressedAgoS: number,
    batteryPct: number,
    language: string,
    replaces: described(
      { anyOf: [uuid, list(uuid)] },
      "Alarms to cancel first",
    ),
  }),
  "Never refused: what cannot be used is dropped, clamped or made up",
);

export const positionReport = object(
  {
    positions: {
      ...list({
        description:
          "{seq, lat, lon, accuracyM, altitudeM, ageS, mocked?}. An unusable one is dropped",
      }),
      maxItems: POINTS_PER_REQUEST_MAX,
    },
    batteryPct: { description: "0 to 100. Anything else is dropped" },
  },
  ["positions"],
);

export const move = object(
  {
    type: oneOf(MOVE_TYPES),
    id: described(orNull(uuid), "A repeated id changes nothing"),
    note: orNull(text(NOTE_MAX_LENGTH)),
    position: described(
      orNull(object(positionFields, ["lat", "lon"])),
      "For verify. Left out: the latest. null: the place is only described",
    ),
    forwardedTo: orNull(text(BODY_NAME_MAX_LENGTH)),
    closeReason: orNull(oneOf(CLOSE_REASONS)),
  },
  ["type"],
);

export const queueFilter = object({
  status: { ...oneOf(["open", "standDown", "ended"]), default: "open" },
});
