import { POINTS_PER_REQUEST_MAX } from "../limits.js";
import {
  boolean,
  described,
  integer,
  list,
  number,
  object,
  oneOf,
  orNull,
  position,
  string,
  time,
  uuid,
} from "./parts.js";

const status = oneOf([
  "recording",
  "paused",
  "saved",
  "uploaded",
  "uploadFailed",
]);

export const route = object({
  id: uuid,
  userId: uuid,
  name: string,
  status,
  shared: boolean,
  startedAt: time,
  endedAt: orNull(time),
  distanceM: number,
  durationS: number,
  ascentM: number,
  pointCount: integer,
});

export const newRoute = object({ id: uuid, name: string, startedAt: time }, [
  "id",
  "name",
  "startedAt",
]);

export const routeChange = object({
  name: string,
  status,
  endedAt: orNull(time),
  shared: boolean,
});

export const routePage = object({
  limit: { ...integer, minimum: 1, maximum: 1000, default: 50 },
  before: described(uuid, "The id of the last route of the previous page"),
});

export const point = object({
  seq: integer,
  segment: integer,
  ...position.properties,
});

export const pointBatch = object(
  {
    points: {
      ...list({
        description:
          "{seq, lat, lon, altitudeM, accuracyM, timestamp, segment?}. A bad one is refused alone",
      }),
      maxItems: POINTS_PER_REQUEST_MAX,
    },
    sentAt: described(orNull(string), "The phone's clock as it sends"),
  },
  ["points"],
);

export const pointReceipt = object({
  acknowledged: list(integer),
  refused: list(object({ seq: orNull(number), reason: string })),
});

export const trackPoint = object({
  ...position.properties,
  routeId: uuid,
  segment: integer,
});

export const sharedRoute = object({
  id: uuid,
  name: string,
  startedAt: time,
  caller: object({
    firstName: orNull(string),
    lastName: orNull(string),
    phone: string,
  }),
  latest: orNull(position),
});
