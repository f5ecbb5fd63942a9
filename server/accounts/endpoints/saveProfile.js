import { PROFILE_RULES } from "@mountain-rescue/core/account/profile";
import { profile, user } from "@mountain-rescue/core/schemas/accounts";
import { HOUR } from "@mountain-rescue/core/time";

import { columnOf, oneRow } from "../../database/sql.js";
import { invalid } from "../../http/errors.js";
import { readText } from "../../http/input.js";
import { stillSignedIn, USER } from "../users.js";

const FIELDS = Object.keys(PROFILE_RULES);
const EASTMOST_ZONE_MS = 14 * HOUR;
const PROBLEMS = {
  required: "is required",
  too_long: "is too long",
  not_a_date: "is not a date like 1990-05-01",
  not_a_birth_date: "must be between 1900 and today",
  not_a_phone: "is not a phone number",
};

const updateProfile = oneRow(`
  UPDATE users SET ${FIELDS.map((field, index) => `${columnOf(field)} = $${index + 2}`).join(", ")}
  WHERE id = $1 AND erased_at IS NULL RETURNING ${USER}`);

export default {
  method: "PUT",
  url: "/profile",
  schema: {
    summary: "Replace one's own profile",
    body: profile,
    response: { 200: user },
  },
  async handler({ body, db, server, session }) {
    const today = new Date(server.clock.now() + EASTMOST_ZONE_MS)
      .toISOString()
      .slice(0, 10);
    const values = FIELDS.map((field) => {
      const { value, problem } = PROFILE_RULES[field](
        readText(body[field]),
        today,
      );
      if (problem) throw invalid(field, PROBLEMS[problem], problem);
      return value;
    });
    return stillSignedIn(await updateProfile(db, session.userId, ...values));
  },
};
