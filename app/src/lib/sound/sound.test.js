import { waitFor } from "@testing-library/react-native";

import { killApp, phone, setAppState } from "../../../testing/phone";
import { SAMPLE_RATE, toneSamples } from "./tone";

let sound;
const isRinging = () => phone.players[0].playing && phone.players[0].loop;

beforeEach(() => {
  killApp();
  sound = require("./index");
});

test("the tone is loud, never clips, and loops without a click", () => {
  const samples = toneSamples();
  const peak = samples.reduce((most, s) => Math.max(most, Math.abs(s)), 0);

  expect(peak).toBeGreaterThan(0.9);
  expect(peak).toBeLessThanOrEqual(1);
  expect([samples[0], samples.at(-1)]).toEqual([0, 0]);
});

test("the test tone plays once, with the silent switch on too", async () => {
  expect(sound.soundState.getState().audible).toBe(false);
  expect(await sound.unlockSound()).toBe(true);

  const [player] = phone.players;
  expect(player).toMatchObject({
    playing: true,
    loop: false,
    playsInSilentMode: true,
  });
  const wav = phone.files.get(player.uri);
  expect(wav.toString("ascii", 8, 16)).toBe("WAVEfmt ");
  expect(wav.readUInt32LE(24)).toBe(SAMPLE_RATE);
  expect(wav.readUInt32LE(40)).toBe(wav.length - 44);
});

test("the ring survives a sound test and a phone call, until it is stopped", async () => {
  sound.setRinging(true);
  await sound.unlockSound();
  expect(isRinging()).toBe(true);

  setAppState("background");
  phone.players[0].pause();
  setAppState("active");
  await waitFor(() => expect(isRinging()).toBe(true));

  sound.setRinging(false);
  await waitFor(() => expect(phone.players[0].playing).toBe(false));
});

test("a console that cannot play says so, and recovers", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest
    .spyOn(require("expo-file-system").File.prototype, "write")
    .mockImplementationOnce(() => {
      throw new Error("disk is full");
    });

  expect(await sound.unlockSound()).toBe(false);
  expect(await sound.unlockSound()).toBe(true);
});
