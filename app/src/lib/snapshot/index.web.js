export async function snapshot(ref) {
  // On the web this is a whole renderer, which few visits need.
  const { captureRef } = await import("react-native-view-shot");
  return captureRef(ref, { result: "base64" });
}
