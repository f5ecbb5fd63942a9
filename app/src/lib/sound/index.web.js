import { createStore } from "zustand/vanilla";

import { SAMPLE_RATE, toneSamples } from "./tone";

// A browser that refuses to resume leaves the promise pending for ever.
const RESUME_WAIT_MS = 2000;

/** `audible` cannot see the computer's volume: only the test tone proves that. */
export const soundState = createStore(() => ({ audible: false }));

let audio = null;
let ring = null;

function openAudio() {
  const context = new AudioContext();
  const samples = toneSamples();
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.copyToChannel(samples, 0);
  const report = () =>
    soundState.setState({ audible: context.state === "running" });
  context.addEventListener("statechange", report);
  return { context, buffer, report };
}

// The audio thread does the looping, so a hidden tab's slow timers cannot thin it.
function play({ loop }) {
  audio ??= openAudio();
  const { context, buffer } = audio;
  const source = new AudioBufferSourceNode(context, { buffer, loop });
  source.connect(context.destination);
  source.start();
  return source;
}

export async function unlockSound() {
  if (!ring) play({ loop: false });
  await Promise.race([
    audio.context.resume(),
    new Promise((resolve) => setTimeout(resolve, RESUME_WAIT_MS)),
  ]);
  audio.report();
  return soundState.getState().audible;
}

export function setRinging(on) {
  if (on) {
    ring ??= play({ loop: true });
  } else {
    ring?.stop();
    ring = null;
  }
}
