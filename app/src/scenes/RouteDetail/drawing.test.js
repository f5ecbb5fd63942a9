import { figuresOf } from "@mountain-rescue/core/track/figures";
import { pretendFix } from "@mountain-rescue/core/track/pretendWalk";

import altitudeAxis from "./altitudeAxis";
import elevationProfile from "./elevationProfile";
import trackOutline from "./trackOutline";

/** Points 111 m apart, going north. */
const climb = (altitudes, changes = {}) =>
  altitudes.map((altitudeM, seq) => ({
    lat: 46 + seq / 1000,
    lon: 11,
    accuracyM: 5,
    altitudeM,
    timestamp: seq * 10_000,
    segment: 0,
    ...changes[seq],
  }));

const longRide = Array.from({ length: 20_000 }, (_, seq) => ({
  ...pretendFix(seq * 2000),
  timestamp: seq * 2000,
}));

describe("the elevation profile", () => {
  test.each([
    ["no points", []],
    ["one point", climb([2000])],
    ["no altitudes", climb([null, null, null])],
    ["one altitude", climb([null, 2000, null])],
    ["no movement", climb([2000, 2004], { 1: { lat: 46 } })],
  ])("is left out with %s", (_, points) => {
    expect(elevationProfile(points)).toBeNull();
  });

  test("bridges missing altitudes and inaccurate points", () => {
    const points = climb([2000, null, 900, 2010], { 2: { accuracyM: 400 } });
    expect(elevationProfile(points)).toMatchObject({
      lowestM: 2000,
      highestM: 2010,
    });
  });

  test("counts no distance across a pause", () => {
    const points = climb([1, 2, 3, 4], {
      2: { segment: 1 },
      3: { segment: 1 },
    });
    expect(elevationProfile(points).distanceM).toBeCloseTo(222.4, 1);
  });

  test("is as long as the route's figures say", () => {
    const points = longRide.slice(0, 900).map((point, seq) => ({
      ...point,
      segment: Math.floor(seq / 200),
      accuracyM: seq % 7 === 4 ? 300 : 8,
    }));
    expect(elevationProfile(points).distanceM).toBe(
      figuresOf(points).distanceM,
    );
  });

  test("keeps a summit of one point among 20,000, in few samples", () => {
    const points = [...longRide];
    points[12_345] = { ...points[12_345], altitudeM: 3343 };
    const { samples, highestM } = elevationProfile(points);
    expect(highestM).toBe(3343);
    expect(samples.length).toBeLessThan(410);
  });
});

test.each([
  [1860, 2250, [2400, 2200, 2000, 1800]],
  [2000, 2000, [2050, 2025, 2000]],
  [-3, 12, [25, 0, -25]],
  [300, 4805, [6000, 4000, 2000, 0]],
])("the axis for %d to %d m is %j", (lowestM, highestM, ticks) => {
  expect(altitudeAxis({ lowestM, highestM })).toEqual(ticks);
});

describe("the outline in the picture", () => {
  const box = { width: 300, height: 200, margin: 10 };

  test("has north up, and a line for each segment", () => {
    const points = climb([1, 2, 3, 4], {
      2: { segment: 1 },
      3: { segment: 1 },
    });
    const [first, second] = trackOutline(points, box);
    expect(first[0].y).toBeCloseTo(190);
    expect(second[1].y).toBeCloseTo(10);
  });

  test("centres a single point", () => {
    expect(trackOutline(climb([1]), box)).toEqual([[{ x: 150, y: 100 }]]);
  });

  test("draws no more of 20,000 points than can be seen", () => {
    expect(trackOutline(longRide, box)[0].length).toBeLessThan(5000);
  });
});
