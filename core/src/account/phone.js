import libphonenumber from "google-libphonenumber";

const { PhoneNumberFormat, PhoneNumberUtil } = libphonenumber;
const numbers = PhoneNumberUtil.getInstance();

/**
 * A phone number in any usual spelling as E.164, or null if it is not one.
 * `country` (ISO 3166) applies when the text names none.
 */
export function normalizePhone(text, country = "IT") {
  // Contacts apps wrap a copied number in invisible direction marks.
  const typed = text.replace(/\p{Cf}/gu, "").trim();
  // The library would read letters as a keypad's digits.
  if (/\p{L}/u.test(typed.replace(/^tel:/i, ""))) return null;
  try {
    const number = numbers.parse(typed.replace(/^00/, "+"), country);
    return numbers.isValidNumber(number)
      ? numbers.format(number, PhoneNumberFormat.E164)
      : null;
  } catch {
    return null;
  }
}

/** An E.164 number, spaced for reading aloud. */
export const formatPhone = (e164) =>
  numbers.format(numbers.parse(e164), PhoneNumberFormat.INTERNATIONAL);
