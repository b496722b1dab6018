import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";

import breakoffTone from "@/assets/tones/breakoff.wav";
import canopyCheckTone from "@/assets/tones/canopyCheck.wav";
import hardDeckTone from "@/assets/tones/hardDeck.wav";
import pullTone from "@/assets/tones/pull.wav";
import type { AlertKind } from "@/src/types/jump";

import type { TonePlayer } from "./app-services";

const PLAYER_OPTIONS = { keepAudioSessionActive: true };

export function createDeviceTonePlayer(): TonePlayer {
  setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: "mixWithOthers",
    shouldPlayInBackground: false,
  }).catch((error) => console.warn("setAudioModeAsync failed", error));

  const players: Record<AlertKind, AudioPlayer> = {
    breakoff: createAudioPlayer(breakoffTone, PLAYER_OPTIONS),
    pull: createAudioPlayer(pullTone, PLAYER_OPTIONS),
    hardDeck: createAudioPlayer(hardDeckTone, PLAYER_OPTIONS),
    canopyCheck: createAudioPlayer(canopyCheckTone, PLAYER_OPTIONS),
  };
  let currentPlayer: AudioPlayer | null = null;

  function stopCurrentPlayer(): void {
    const player = currentPlayer;
    currentPlayer = null;
    if (!player) return;
    player.pause();
    // On return to the foreground, expo-audio resumes an interrupted player despite pause().
    player.muted = true;
  }

  return {
    async playTone(kind) {
      stopCurrentPlayer();
      const player = players[kind];
      currentPlayer = player;
      // A player that has finished does not rewind by itself.
      await player.seekTo(0, 0, 0);
      if (currentPlayer !== player) return;
      player.muted = false;
      player.play();
    },
    stopTones: async () => stopCurrentPlayer(),
  };
}
