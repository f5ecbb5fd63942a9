import { getSystemErrorMap } from "node:util";

/** A problem that whoever runs the command can fix: shown without a stack trace. */
export class SetupError extends Error {}

/** Why a file or a program failed, in words and without Node's codes. */
export function causeOf(error) {
  const inWords = error.path && getSystemErrorMap().get(error.errno)?.[1];
  return error.stderr?.trim() || inWords || error.message || error.code;
}
