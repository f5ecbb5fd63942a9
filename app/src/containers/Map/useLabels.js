import { useGazetteer } from "~/geodata/datasets";

import { coveredByControls } from "./Controls";
import layOutLabels from "./geometry/layOutLabels";
import { coveredByLegend } from "./Legend";

/** The words of a map that we draw ourselves, laid out clear of its controls. */
export default function useLabels({ camera, interactive, ...content }) {
  const gazetteer = useGazetteer();
  const { view } = camera;
  const covered = [
    ...coveredByLegend(view),
    ...(interactive ? coveredByControls(camera) : []),
  ];
  return layOutLabels({ ...content, view, gazetteer, covered });
}
