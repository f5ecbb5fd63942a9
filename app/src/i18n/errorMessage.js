import i18n from "~/i18n";

/** A failed call, in words that say what to do next. */
export default function errorMessage(error) {
  return i18n.t(
    [
      `error.${error.code}`,
      `console:error.${error.code}`,
      error.status >= 500 ? "error.unavailable" : "error.unexpected",
    ],
    { ownerName: error.body?.ownerName },
  );
}
