const SCALE_MAX_PX = 96;
const GRID_MIN_PX = 90;

/** The longest round distance that fits a scale bar, as `{metres, pixels}`. */
export function scaleOf({ metresPerPixel }) {
  const most = SCALE_MAX_PX * metresPerPixel;
  const unit = 10 ** Math.floor(Math.log10(most));
  const metres = unit * [5, 2, 1].find((count) => count * unit <= most);
  return { metres, pixels: metres / metresPerPixel };
}

/** Round latitudes and longitudes, each as `{at, text}` with `at` in pixels. */
export function gridOf(view) {
  const [west, south, east, north] = view.drawnBox;
  const drawn = 2 * view.margin;
  return {
    parallels: linesBetween(south, north, view.height + drawn, "NS").map(
      ({ degrees, text }) => ({
        at: view.toScreen({ lat: degrees, lon: west }).y,
        text,
      }),
    ),
    meridians: linesBetween(west, east, view.width + drawn, "EW").map(
      ({ degrees, text }) => ({
        at: view.toScreen({ lat: south, lon: degrees }).x,
        text,
      }),
    ),
  };
}

function linesBetween(from, to, pixels, letters) {
  const least = ((to - from) * GRID_MIN_PX) / pixels;
  const unit = 10 ** Math.floor(Math.log10(least));
  const step = unit * [1, 2, 5, 10].find((count) => count * unit >= least);
  const decimals = Math.max(Math.ceil(-Math.log10(step) - 1e-9), 0);

  const lines = [];
  for (let i = Math.ceil(from / step); i * step <= to; i++) {
    const degrees = i * step;
    const letter = letters[degrees < 0 ? 1 : 0];
    lines.push({
      degrees,
      text: `${Math.abs(degrees).toFixed(decimals)}° ${letter}`,
    });
  }
  return lines;
}
