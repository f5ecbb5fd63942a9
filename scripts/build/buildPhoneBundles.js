import { mkdir } from "node:fs/promises";
import path from "node:path";

import { ROOT } from "../setup/run.js";
import { buildIfStale } from "./buildIfStale.js";
import { expoExport } from "./expoExport.js";

// Metro caches the server's address with the code. No real build may find this one.
const TMPDIR = path.join(ROOT, "node_modules/.cache/phone-bundles");

/** Bundles for iOS and Android with a made-up server address, and gives the folder. */
export async function buildPhoneBundles() {
  const folder = path.join(TMPDIR, "output");
  await mkdir(TMPDIR, { recursive: true });
  await buildIfStale(folder, (draft) =>
    expoExport(
      [
        ...["--platform", "ios", "--platform", "android"],
        ...["--output-dir", draft],
        // Hermes ships no compiler for Linux on Arm.
        ...(process.arch === "x64" ? [] : ["--no-bytecode"]),
      ],
      { EXPO_PUBLIC_API_URL: "https://rescue.example", TMPDIR },
    ),
  );
  return folder;
}
