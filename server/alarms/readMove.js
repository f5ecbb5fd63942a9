import { closeNeedsNote } from "@mountain-rescue/core/alarm/moves";

import { invalid } from "../http/errors.js";
import { readText, readUuid } from "../http/input.js";
import { readPosition } from "./readPress.js";

function required(field, value) {
  if (!value) throw invalid(field, "is required", "required");
  return value;
}

/** An operator's move, with only the fields that its type takes. */
export function readMove(body, now) {
  const { type } = body;
  const move = { type, id: readUuid(body.id), note: readText(body.note) };

  if (type === "forward")
    move.forwardedTo = required("forwardedTo", readText(body.forwardedTo));
  if (type === "close")
    move.closeReason = required("closeReason", body.closeReason);
  if (type === "verify" && body.position !== undefined) {
    move.position = readPosition(body.position, now);
    if (body.position && !move.position)
      throw invalid("position", "is not a usable position");
  }
  if (
    type === "note" ||
    move.position === null ||
    closeNeedsNote(move.closeReason)
  ) {
    required("note", move.note);
  }
  return move;
}
