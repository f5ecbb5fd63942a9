import { useState } from "react";

// How much of a row's top shows the caller's name.
const NAME_HEIGHT = 36;
const FRAME = "frame";

const measure = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((x, top, width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

function createRowsInView() {
  const views = new Map();
  const refFor = (id) => (view) => {
    views.set(id, view);
    return () => views.delete(id);
  };
  return {
    frameRef: refFor(FRAME),
    rowRef: refFor,
    async isInView(id) {
      const pair = [views.get(FRAME), views.get(id)];
      if (!pair.every(Boolean)) return false;
      const [frame, { top }] = await Promise.all(pair.map(measure));
      return top >= frame.top && top + NAME_HEIGHT <= frame.bottom;
    },
  };
}

/** Whether the row with `rowRef(id)` is scrolled into the view with `frameRef`. */
export default function useRowsInView() {
  return useState(createRowsInView)[0];
}
