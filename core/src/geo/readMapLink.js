const ANGLE = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = `${ANGLE}(?:,|%2C)(?:\\+|%20)?${ANGLE}`;

// A link may name both a pin and the centre of the view: pins come first.
const PATTERNS = [
  `!3d${ANGLE}!4d${ANGLE}`,
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${PAIR}`,
  `[?&]mlat=${ANGLE}&mlon=${ANGLE}`,
  `/(?:place|search)/${PAIR}`,
  `geo:${PAIR}`,
  `[?&]lat=${ANGLE}&(?:lon|lng)=${ANGLE}`,
  `[?&](?:ll|center)=${PAIR}`,
  `@${PAIR}`,
  `#map=[\\d.]+/${ANGLE}/${ANGLE}`,
].map((pattern) => new RegExp(pattern, "i"));

/**
 * Reads the first geo: or web link in a text as `{position}` or `{problem}`.
 * Returns null if there is no link.
 */
export function readMapLink(text) {
  const [link] = /\b(?:geo:|https?:\/\/|www\.)\S+/i.exec(text) ?? [];
  if (!link) return null;
  const match = PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  if (!match) return { problem: "link_without_position" };
  return { position: { lat: Number(match[1]), lon: Number(match[2]) } };
}
