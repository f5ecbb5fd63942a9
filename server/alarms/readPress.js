import { randomUUID } from "node:crypto";

import { TAGS } from "@mountain-rescue/core/alarm/status";
import { isUsablePosition } from "@mountain-rescue/core/geo/position";
import { PEOPLE_MAX, PEOPLE_MIN } from "@mountain-rescue/core/limits";
import { DAY, SECOND } from "@mountain-rescue/core/time";

import {
  readAccuracy,
  readAltitude,
  readNumber,
  readUuid,
} from "../http/input.js";

const AGE_MAX_MS = 3650 * DAY;
const REPLACES_MAX = 25;
const LANGUAGE_TAG = /^[a-z]{2,3}([-_][a-z0-9]{1,8}){0,3}$/i;

const clamp = (value, min, max) => Math.min(Math.max(value, min), max);

/** Phones send ages, since their clocks may be wrong. */
export const readAgeMs = (seconds) =>
  typeof seconds === "number"
    ? Math.round(clamp(seconds * SECOND, 0, AGE_MAX_MS))
    : 0;

export function readBattery(value) {
  const percent = readNumber(value, 0, 100);
  return percent && Math.round(percent);
}

/** A position as it is stored and sent, or null for an unusable one. */
export const readPosition = (fields, at) =>
  isUsablePosition(fields)
    ? {
        lat: fields.lat,
        lon: fields.lon,
        accuracyM: readAccuracy(fields.accuracyM),
        altitudeM: readAltitude(fields.altitudeM),
        timestamp: new Date(at).toISOString(),
        ...(fields.mocked === true && { mocked: true }),
      }
    : null;

/** Whatever can be used of an alarm's body. Nothing in it is a reason to refuse. */
export function readPress(body, now) {
  const fields = body ?? {};
  const { language, peopleCount } = fields;
  const id = readUuid(fields.id) ?? randomUUID();
  return {
    id,
    replaces: [...new Set([fields.replaces].flat().map(readUuid))]
      .filter((other) => other && other !== id)
      .slice(-REPLACES_MAX),
    pressedAt: new Date(now - readAgeMs(fields.pressedAgoS)),
    statesItsAge: typeof fields.pressedAgoS === "number",
    position: readPosition(fields, now - readAgeMs(fields.fixAgeS)),
    keepEarlier: fields.keepEarlier === true,
    called112: fields.called112 === true,
    tags: [...new Set([fields.tags].flat())].filter((tag) =>
      TAGS.includes(tag),
    ),
    peopleCount:
      typeof peopleCount === "number"
        ? Math.round(clamp(peopleCount, PEOPLE_MIN, PEOPLE_MAX))
        : null,
    batteryPct: readBattery(fields.batteryPct),
    language:
      typeof language === "string" && LANGUAGE_TAG.test(language)
        ? language
        : null,
  };
}
