import { refusalOf } from "@mountain-rescue/core/alarm/moves";

const MOVES = [
  "standDown",
  "takeover",
  "acknowledge",
  "verify",
  "forward",
  "close",
];
const DONE_BY_STATUS = {
  verified: ["verify"],
  forwarded: ["verify", "forward"],
};

/** The moves that this operator may make: the `next` step, and the `others`. */
export default function offeredMoves(alarm, operatorId) {
  const done = DONE_BY_STATUS[alarm.status] ?? [];
  const allowed = MOVES.filter(
    (type) => !refusalOf(alarm, { type }, operatorId),
  ).map((type) => ({
    type,
    isRepeat: done.includes(type),
  }));
  const next = allowed.find(({ isRepeat }) => !isRepeat);
  return { next, others: allowed.filter((move) => move !== next) };
}
