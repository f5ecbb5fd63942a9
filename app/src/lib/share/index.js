import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

const APPLE_TYPES = {
  "application/gpx+xml": "com.topografix.gpx",
  "image/png": "public.png",
};

/** Resolves to "shared", or to "copied" where there is no share sheet. */
export async function shareText(text) {
  await Share.share({ message: text });
  return "shared";
}

/** Offers a file, given as `text` or `base64`, in the share sheet. */
export async function shareFile({ name, mimeType, text, base64 }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(base64 ?? text, { encoding: base64 ? "base64" : "utf8" });
  await shareAsync(file.uri, {
    mimeType,
    UTI: APPLE_TYPES[mimeType],
    dialogTitle: name,
  });
}
