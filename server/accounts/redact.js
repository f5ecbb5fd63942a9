import { formatPhone } from "@mountain-rescue/core/account/phone";

const BLANK = "[removed]";
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

// Upper case does not depend on the next letter, so a word folds alike alone and in a text.
// Lower case comes first for ẞ, which only then becomes SS as ß does.
const fold = (text) =>
  text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().toUpperCase();
const wordsOf = (text) => (text?.match(WORD) ?? []).map(fold);

/** The number in any spacing, with or without its country code. */
function phonePattern(e164) {
  const [country, ...groups] = formatPhone(e164).slice(1).split(/\D+/);
  const gap = "[\\s./()-]{0,3}";
  const national = [...groups.join("")].join(gap);
  return `(?:(?:\\+|00)?${country}${gap})?(?:\\(0\\)\\s?|0)?${national}`;
}

function datePattern(date) {
  const [year, month, day] = date.split("-").map(Number);
  return `\\b(?:${date}|0?${day}[./-]0?${month}[./-](?:${year}|${date.slice(2, 4)}))\\b`;
}

/** Blanks each phrase, whatever its case and accents and whatever parts its words. */
function blankPhrases(text, phrases) {
  const folded = fold(text);
  if (!phrases.some((phrase) => phrase.every((word) => folded.includes(word))))
    return text;

  const found = [...text.matchAll(WORD)];
  const words = found.map(([word]) => fold(word));
  let result = "";
  let copiedTo = 0;
  for (let at = 0; at < words.length; at++) {
    const phrase = phrases.find((wanted) =>
      wanted.every((word, index) => words[at + index] === word),
    );
    if (!phrase) continue;
    result += text.slice(copiedTo, found[at].index) + BLANK;
    at += phrase.length - 1;
    copiedTo = found[at].index + found[at][0].length;
  }
  return result + text.slice(copiedTo);
}

function redactor(patterns, phrases) {
  const pattern = new RegExp(patterns.filter(Boolean).join("|"), "g");
  const wanted = phrases.filter((words) => words.length > 0);
  return (text) => text && blankPhrases(text, wanted).replace(pattern, BLANK);
}

/**
 * Two functions that blank a person in free text. In their own cases any part of
 * the profile goes. In other people's, only what can mean nobody else.
 */
export function redactorsFor(user) {
  const { birthDate, emergencyContactPhone: contact } = user;
  const phone = phonePattern(user.phone);
  const first = wordsOf(user.firstName);
  const last = wordsOf(user.lastName);
  const fullNames =
    first.length > 0 && last.length > 0
      ? [
          [...first, ...last],
          [...last, ...first],
        ]
      : [];
  // "De" or "Di" alone would blank half of an Italian note.
  const nameParts = [...first, ...last]
    .filter((word) => word.length > 2)
    .map((word) => [word]);

  return {
    inOthersCases: redactor([phone], fullNames),
    inOwnCases: redactor(
      [
        phone,
        contact && phonePattern(contact),
        birthDate && datePattern(birthDate),
      ],
      [wordsOf(user.medicalNotes), ...fullNames, first, last, ...nameParts],
    ),
  };
}
