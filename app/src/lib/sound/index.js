import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import { createLogger } from "~/lib/logger";

import { SAMPLE_RATE, toneSamples } from "./tone";
import { encodeWav } from "./wav";

const log = createLogger("sound");

/** `audible` cannot see the device's volume: only the test tone proves that. */
export const soundState = createStore(() => ({ audible: false }));

let opening = null;
let ringing = false;

async function openPlayer() {
  await setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "duckOthers",
  });
  const file = new File(Paths.cache, "ring.wav");
  file.create({ overwrite: true });
  await file.write(encodeWav(toneSamples(), SAMPLE_RATE));
  return createAudioPlayer({ uri: file.uri });
}

async function withPlayer(action) {
  try {
    opening ??= openPlayer();
    await action(await opening);
    soundState.setState({ audible: true });
  } catch (error) {
    log.error("The ring could not be played", { error });
    opening = null;
    soundState.setState({ audible: false });
  }
  return soundState.getState().audible;
}

async function playFromStart(player) {
  await player.seekTo(0);
  player.loop = ringing;
  player.play();
}

/** Plays the test tone, and resolves to whether it could. Call it from a tap. */
export const unlockSound = () => withPlayer(playFromStart);

export function setRinging(on) {
  if (on === ringing) return;
  ringing = on;
  withPlayer((player) => (ringing ? playFromStart(player) : player.pause()));
}

// The system pauses the player when the operator leaves to take a call.
AppState.addEventListener("change", (state) => {
  if (state === "active" && ringing) withPlayer(playFromStart);
});
