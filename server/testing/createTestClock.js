/** A clock that moves only when told to. */
export function createTestClock(start = Date.parse("2027-01-06T10:00:00Z")) {
  let now = start;
  return {
    now: () => now,
    iso: (offsetMs = 0) => new Date(now + offsetMs).toISOString(),
    advance(ms) {
      now += ms;
    },
  };
}
