import { spawn } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { createClient } from "./createClient.js";

const BIN = fileURLToPath(new URL("../bin.js", import.meta.url));

export const makeScratchDir = () =>
  mkdtempSync(path.join(tmpdir(), "mountain-rescue-"));

/** Starts `mountain-rescue` with no settings but those in `env`. */
export function startCommand(args, env, bin = BIN) {
  const child = spawn(bin, args, { env: { PATH: process.env.PATH, ...env } });
  const output = { stdout: "", stderr: "" };
  const changes = new EventEmitter();
  for (const stream of Object.keys(output)) {
    child[stream].setEncoding("utf8").on("data", (text) => {
      output[stream] += text;
      changes.emit("change");
    });
  }
  let ended = false;
  const result = once(child, "close").then(([code]) => {
    ended = true;
    changes.emit("change");
    return { code, ...output };
  });

  return {
    result,
    /** Resolves to the match, once the command has printed it. */
    async printed(pattern) {
      while (!pattern.test(output.stdout)) {
        if (ended)
          throw new Error(`Never printed ${pattern}: ${output.stderr}`);
        await once(changes, "change");
      }
      return output.stdout.match(pattern);
    },
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return result;
    },
  };
}

export const runCommand = (args, env, bin) =>
  startCommand(args, env, bin).result;

/** `serve --demo` on a free port, with a sign-in that reads the code as a person would. */
export async function startDemo(env, bin) {
  const command = startCommand(["serve", "--demo"], { PORT: "0", ...env }, bin);
  const [url, port] = await command.printed(/http:\/\/127\.0\.0\.1:(\d+)/);

  const request = createClient(url);

  const codeFor = async (phone) =>
    (await command.printed(new RegExp(`\\${phone}.*?\\b(\\d{6})\\b`)))[1];

  async function signIn(phone, code) {
    if (!code) await request("POST", "/auth/sms/request", { phone });
    const { body } = await request("POST", "/auth/sms/verify", {
      phone,
      code: code ?? (await codeFor(phone)),
      deviceId: "test-device",
    });
    return createClient(url, body.token);
  }

  return { ...command, url, port, codeFor, signIn };
}
