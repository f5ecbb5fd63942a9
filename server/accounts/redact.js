import { formatPhone } from "@mountain-rescue/core/account/phone";

const BLANK = "[removed]";

const escape = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
const wholeWords = (pattern) =>
  `(?<![\\p{L}\\p{N}])${pattern}(?![\\p{L}\\p{N}])`;
const wordsOf = (text) =>
  (text ?? "")
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** The words in order, whatever their accents and whatever stands between them. */
const phrase = (words) =>
  wholeWords(
    words
      .map((word) =>
        [...word].map((letter) => `${escape(letter)}\\p{M}*`).join(""),
      )
      .join("[^\\p{L}\\p{N}]*"),
  );

/** The number in any spacing, with or without its country code. */
function phoneNumber(e164) {
  const [country, ...groups] = formatPhone(e164).slice(1).split(/\D+/);
  const gap = "[\\s./()-]*";
  const national = [...groups.join("")].join(gap);
  return `(?:(?:\\+|00)?${country}${gap})?(?:\\(0\\)\\s*|0)?${national}`;
}

function birthDate(date) {
  const [year, month, day] = date.split("-").map(Number);
  return wholeWords(
    `(?:${date}|0?${day}[./-]0?${month}[./-](?:${year}|${date.slice(2, 4)}))`,
  );
}

function replacer(patterns) {
  const pattern = new RegExp(patterns.join("|"), "giu");
  return (text) =>
    text && text.normalize("NFD").replace(pattern, BLANK).normalize();
}

/**
 * Two functions that blank a person in free text. In their own cases any part of
 * the profile goes. In other people's, only what can mean nobody else.
 */
export function redactorsFor(user) {
  const first = wordsOf(user.firstName);
  const last = wordsOf(user.lastName);
  const medical = wordsOf(user.medicalNotes);
  const unmistakable = [phoneNumber(user.phone)];
  if (first.length > 0 && last.length > 0) {
    unmistakable.push(phrase([...first, ...last]), phrase([...last, ...first]));
  }
  // "De" or "Di" alone would blank half of an Italian note.
  const nameParts = [...first, ...last]
    .filter((word) => word.length > 2)
    .map((word) => [word]);
  const phrases = [medical, first, last, ...nameParts].filter(
    (words) => words.length > 0,
  );

  return {
    inOthersCases: replacer(unmistakable),
    inOwnCases: replacer(
      [
        ...unmistakable,
        user.emergencyContactPhone && phoneNumber(user.emergencyContactPhone),
        user.birthDate && birthDate(user.birthDate),
        ...phrases.map(phrase),
      ].filter(Boolean),
    ),
  };
}
