import { InvalidArgumentError } from "commander";

/** A parser for an option or a setting. */
export const wholeNumber = (min, max) => (text) => {
  if (/^\d+$/.test(text) && +text >= min && +text <= max) return +text;
  throw new InvalidArgumentError(
    `"${text}" is not a whole number from ${min} to ${max}`,
  );
};
