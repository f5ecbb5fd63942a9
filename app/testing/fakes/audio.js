import { hardware } from "./hardware";

let mode = {};

export async function setAudioModeAsync(next) {
  mode = next;
}

export function createAudioPlayer({ uri }) {
  if (!hardware.files.has(uri)) throw new Error(`No such file: ${uri}`);
  const player = {
    uri,
    playsInSilentMode: mode.playsInSilentMode,
    loop: false,
    playing: false,
    play: () => void (player.playing = true),
    pause: () => void (player.playing = false),
    async seekTo() {},
  };
  hardware.players.push(player);
  return player;
}
