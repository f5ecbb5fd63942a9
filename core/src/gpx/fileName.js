// 60 characters of up to 4 bytes fit the 255 bytes that file systems allow.
const MAX_CHARACTERS = 60;
// What file systems forbid, what file URLs and headers misread, and the unseen.
const UNSAFE =
  /[\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff/\\:*?"<>|%#;]+/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A file name that every system takes, as close to the route's name as it can be. */
export function routeFileName(name, extension) {
  const stem = [...name.replace(UNSAFE, "-").replace(/\s+/g, " ")]
    .slice(0, MAX_CHARACTERS)
    .join("")
    .replace(/^[ .-]+|[ .-]+$/g, "")
    .replace(WINDOWS_DEVICE, "$1-route$2");
  return `${stem || "route"}.${extension}`;
}
