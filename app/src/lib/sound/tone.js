export const SAMPLE_RATE = 22_050;

// A square wave near 520 Hz in bursts of three is the signal that fire alarms
// use to wake sleepers. The rising pitch sets it apart from a real one.
const BURSTS_HZ = [520, 660, 880];
const BURST_S = 0.3;
const GAP_S = 0.1;
const CYCLE_S = 2;
const FADE_S = 0.005;
const HARMONICS = [1, 3, 5, 7];

function sampleAt(seconds) {
  const pitch = BURSTS_HZ[Math.floor(seconds / (BURST_S + GAP_S))];
  const intoBurst = seconds % (BURST_S + GAP_S);
  if (!pitch || intoBurst >= BURST_S) return 0;
  const fade = Math.min(1, intoBurst / FADE_S, (BURST_S - intoBurst) / FADE_S);
  const phase = 2 * Math.PI * pitch * intoBurst;
  return fade * HARMONICS.reduce((sum, n) => sum + Math.sin(n * phase) / n, 0);
}

/** One cycle of the console's ring, as mono samples between -1 and 1. */
export const toneSamples = () =>
  Float32Array.from({ length: CYCLE_S * SAMPLE_RATE }, (_, index) =>
    sampleAt(index / SAMPLE_RATE),
  );
