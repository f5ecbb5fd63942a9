import { hardware } from "./hardware";

export async function shareAsync(uri, options) {
  const content = hardware.files.get(uri);
  if (!content) throw new Error("Only local files can be shared");
  hardware.sharedFiles.push({ uri, content, ...options });
}
