import { networkInterfaces } from "node:os";
import path from "node:path";

import { ensurePackages } from "./setup/packages.js";
import { ROOT, main, run } from "./setup/run.js";

/** This computer's server as a phone on the same network reaches it. */
function localServerUrl() {
  const card = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!card) {
    throw new Error(
      "This computer is on no network. Join the phone's, or set EXPO_PUBLIC_API_URL.",
    );
  }
  return `http://${card.address}:${process.env.PORT || 3000}`;
}

await main(async () => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || localServerUrl();
  await ensurePackages();
  console.log(`The app will talk to ${apiUrl}.`);
  if (!process.env.EXPO_PUBLIC_API_URL) {
    console.log("Serve it from another terminal: HOST=0.0.0.0 npm start");
  }
  await run(
    path.join(ROOT, "node_modules/.bin/expo"),
    ["start", ...process.argv.slice(2)],
    {
      cwd: path.join(ROOT, "app"),
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
});
