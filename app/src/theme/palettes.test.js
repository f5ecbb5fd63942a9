import { dark, light } from "./palettes";

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [lighter, darker] = pair.map(luminance).sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ["light", light],
  ["dark", dark],
])("all text in the %s theme has a contrast of 4.5", (_, palette) => {
  const tones = Object.values(palette.tones);
  const grounds = [palette.page, palette.surface];
  const pairs = [
    ...[palette.text, palette.muted].flatMap((text) =>
      [...grounds, ...tones.map(({ tint }) => tint)].map((on) => [text, on]),
    ),
    ...tones.flatMap(({ fill, on, ink, tint }) => [
      [on, fill],
      ...[...grounds, tint].map((ground) => [ink, ground]),
    ]),
  ];
  expect(pairs.filter((pair) => !(contrast(pair) >= 4.5))).toEqual([]);
});
