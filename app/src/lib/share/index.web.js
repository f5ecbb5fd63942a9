import { setStringAsync } from "expo-clipboard";

// The browser reads the file some time after the click.
const DOWNLOAD_LIFETIME_MS = 60_000;

export async function shareText(text) {
  try {
    await navigator.share({ text });
    return "shared";
  } catch (error) {
    // Closing the sheet is the user's choice. Anything else means no sheet.
    if (error.name === "AbortError") return "shared";
    await setStringAsync(text);
    return "copied";
  }
}

export async function shareFile({ name, mimeType, text, base64 }) {
  const content = base64
    ? Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))
    : text;
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}
