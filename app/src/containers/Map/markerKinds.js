const dot = (color, radius) => ({ color, radius, lift: 0 });
// A pin's head stands above its position, which leaves a dot there in sight.
const pin = (color, glyph) => ({ color, glyph, radius: 14, lift: 23 });

/** `color` names an entry of the map's palette; a glyph is a path to stroke. */
export const MARKER_KINDS = {
  user: dot("user", 9),
  latest: dot("user", 9),
  stale: dot("stale", 9),
  start: dot("good", 7),
  end: pin("line", "M-4 7V-6H6L3 -2.5L6 1H-4"),
  alarm: pin("alarm", "M0 -6.5V1.5M0 6.4V6.5"),
  confirmed: pin("good", "M-6 0.5L-2 4.5L6 -4.5"),
};
