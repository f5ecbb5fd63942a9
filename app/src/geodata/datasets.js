import { createGazetteer } from "@mountain-rescue/core/geo/places";

import createLateHook from "./createLateHook";
import files from "./files";

export const useBorderData = createLateHook(files.border);
export const useOutlineData = createLateHook(files.outline);
export const useGazetteer = createLateHook(() =>
  files.places().then(createGazetteer),
);
