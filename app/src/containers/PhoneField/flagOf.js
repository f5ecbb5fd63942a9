const REGIONAL_A = 0x1f1e6;

/** A flag emoji is the country's two letters, as regional indicators. */
export default function flagOf({ cca2 }) {
  return String.fromCodePoint(
    ...[...cca2].map((letter) => REGIONAL_A + letter.charCodeAt(0) - 65),
  );
}
