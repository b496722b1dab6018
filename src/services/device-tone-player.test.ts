import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createDeviceTonePlayer } from "./device-tone-player";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => undefined),
    muted: false,
  })),
}));

function createPlayers() {
  jest.clearAllMocks();
  const tonePlayer = createDeviceTonePlayer();
  const [breakoff, pull] = jest.mocked(createAudioPlayer).mock.results.map(({ value }) => value);
  return { tonePlayer, breakoff, pull };
}

test("tones ignore the silent switch and mix with music", () => {
  createPlayers();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
    shouldPlayInBackground: false,
  });
});

test("a tone rewinds before it plays", async () => {
  const { tonePlayer, breakoff } = createPlayers();

  await tonePlayer.playTone("breakoff");

  expect(breakoff.seekTo.mock.invocationCallOrder[0]).toBeLessThan(
    breakoff.play.mock.invocationCallOrder[0],
  );
});

test("a new tone cuts off the previous one", async () => {
  const { tonePlayer, breakoff, pull } = createPlayers();
  await tonePlayer.playTone("breakoff");

  await tonePlayer.playTone("pull");

  expect(breakoff.pause).toHaveBeenCalled();
  expect(pull.play).toHaveBeenCalled();
});

test("a tone that is stopped while it rewinds never plays", async () => {
  const { tonePlayer, breakoff } = createPlayers();

  await Promise.all([tonePlayer.playTone("breakoff"), tonePlayer.stopTones()]);

  expect(breakoff.play).not.toHaveBeenCalled();
});

test("a stopped player stays muted until its next tone", async () => {
  const { tonePlayer, breakoff } = createPlayers();
  await tonePlayer.playTone("breakoff");

  await tonePlayer.stopTones();
  expect(breakoff.muted).toBe(true);

  await tonePlayer.playTone("breakoff");
  expect(breakoff.muted).toBe(false);
});

test("playing creates no further players", async () => {
  const { tonePlayer } = createPlayers();

  for (let index = 0; index < 200; index += 1) await tonePlayer.playTone("pull");

  expect(createAudioPlayer).toHaveBeenCalledTimes(4);
});
