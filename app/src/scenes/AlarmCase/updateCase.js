import { distanceM } from "@mountain-rescue/core/geo/distance";
import { GOOD_ACCURACY_M } from "@mountain-rescue/core/limits";

import { positionOf } from "~/scenes/Console/describe";

/**
 * A case as it was `read`, brought up to date by its queue row or a move's
 * reply. Those lack the profile and the suggestions, and suggestions made for
 * another place would send the wrong team.
 */
export default function updateCase(read, news) {
  if (!read || !news || news.version < read.version) return read ?? news;
  const [before, now] = [read, news].map(positionOf);
  const hasStayed = before && now && distanceM(before, now) <= GOOD_ACCURACY_M;
  return {
    ...read,
    ...news,
    caller: read.caller,
    suggestedBodies: hasStayed ? read.suggestedBodies : [],
  };
}
