import { normalizePhone } from "@mountain-rescue/core/account/phone";
import { lengthOf, NAME_MAX_LENGTH } from "@mountain-rescue/core/limits";

import { issueCode } from "../accounts/codes.js";
import {
  grantOperator,
  listOperators,
  revokeOperator,
} from "../accounts/operators.js";
import { withDatabase } from "./database.js";
import { SetupError } from "./SetupError.js";

export async function addOperator(words, options) {
  const phone = readPhone(words);
  const name = readName(options);
  await withDatabase(options, (db) => grantOperator(db, phone, name));
  console.log(`${phone} is an operator.`);
}

export async function removeOperator(words, options) {
  const phone = readPhone(words);
  const revoked = await withDatabase(options, (db) =>
    revokeOperator(db, phone),
  );
  if (!revoked) throw notAnOperator(phone);
  console.log(`${phone} is no longer an operator.`);
}

export async function printCode(words, options) {
  const phone = readPhone(words);
  const code = await withDatabase(options, async (db) => {
    const operators = await listOperators(db);
    if (!operators.some((one) => one.phone === phone))
      throw notAnOperator(phone);
    return issueCode(db, phone, Date.now());
  });
  console.log(code);
}

export async function printOperators(options) {
  const operators = await withDatabase(options, listOperators);
  if (operators.length === 0) {
    console.error("No operators yet: mountain-rescue operator add PHONE");
  }
  for (const { phone, firstName, lastName } of operators) {
    console.log([phone, firstName, lastName].filter(Boolean).join(" "));
  }
}

/** A number typed with spaces and no quotes arrives as several words. */
function readPhone(words) {
  const typed = words.join(" ");
  const phone = normalizePhone(typed);
  if (!phone) throw new SetupError(`"${typed}" is not a phone number.`);
  return phone;
}

function readName(options) {
  if (options.firstName == null && options.lastName == null) return undefined;
  const names = [options.firstName, options.lastName].map((name) =>
    name?.trim(),
  );
  if (names.some((name) => !name || lengthOf(name) > NAME_MAX_LENGTH)) {
    throw new SetupError(
      `Give both --first-name and --last-name, of 1 to ${NAME_MAX_LENGTH} characters each.`,
    );
  }
  return { firstName: names[0], lastName: names[1] };
}

const notAnOperator = (phone) => new SetupError(`${phone} is not an operator.`);
