import { normalizePhone } from "@mountain-rescue/core/account/phone";

import { invalid } from "../http/errors.js";

export function readPhone(typed) {
  const phone = normalizePhone(typed);
  if (!phone) throw invalid("phone", "is not a phone number", "invalid_phone");
  return phone;
}
