// Detail finer than this cannot be seen, and costs the same to draw.
const LEAST_STEP_PX = 1.5;

/** Lines of positions as the `d` of an SVG path. */
export default function pathData(lines, view) {
  let data = "";
  for (const line of lines) {
    let last = null;
    line.forEach((position, i) => {
      const { x, y } = view.toScreen(position);
      const isTooClose =
        last && Math.abs(x - last.x) + Math.abs(y - last.y) < LEAST_STEP_PX;
      if (isTooClose && i < line.length - 1) return;
      data += `${last ? "L" : "M"}${tenths(x)} ${tenths(y)}`;
      last = { x, y };
    });
  }
  return data;
}

const tenths = (value) => Math.round(value * 10) / 10;
