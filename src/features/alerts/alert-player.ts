import type { SettingsStore } from "@/src/features/settings/settings.store";
import type { AppServices } from "@/src/services/app-services";
import type { AlertKind } from "@/src/types/jump";

const TONE_SPACING_MS = 300;

/** One impact is too weak to notice, so each alert repeats it in the rhythm of its tone. */
const IMPACT_OFFSETS_MS: Record<AlertKind, number[]> = {
  breakoff: [0, 420, 840],
  pull: [0, 125, 250, 375, 500, 625, 750, 875],
  hardDeck: [0, 70, 140, 210, 280, 350, 600, 670, 740, 810, 880, 950],
  canopyCheck: [0, 220],
};

/** No method throws or rejects: a failure of audio or haptics must not stop a dive. */
export type AlertPlayer = {
  /** Plays the tone and its rhythm, at least TONE_SPACING_MS after the previous tone started. */
  enqueueAlert(kind: AlertKind): void;
  /** Plays the tone and its rhythm at once, in place of whatever is playing or queued. */
  previewAlert(kind: AlertKind): void;
  stopAlerts(): void;
  playHaptic(effect: "playImpact" | "playTick"): void;
};

function logPlaybackFailure(error: unknown): void {
  console.warn("Audio or haptic playback failed", error);
}

export function createAlertPlayer(
  { tonePlayer, haptics }: AppServices,
  settings: SettingsStore,
): AlertPlayer {
  let queuedKinds: AlertKind[] = [];
  let spacingTimer: ReturnType<typeof setTimeout> | undefined;
  let impactTimers: ReturnType<typeof setTimeout>[] = [];

  const playHaptic: AlertPlayer["playHaptic"] = (effect) => {
    if (settings.getState().settings.vibration) haptics[effect]().catch(logPlaybackFailure);
  };

  function replaceRhythm(offsetsMs: number[]): void {
    impactTimers.forEach((timer) => clearTimeout(timer));
    impactTimers = offsetsMs.map((offsetMs) =>
      setTimeout(() => playHaptic("playImpact"), offsetMs),
    );
  }

  function playNextAlert(): void {
    const kind = queuedKinds.shift();
    spacingTimer = undefined;
    if (!kind) return;
    tonePlayer.playTone(kind).catch(logPlaybackFailure);
    replaceRhythm(IMPACT_OFFSETS_MS[kind]);
    spacingTimer = setTimeout(playNextAlert, TONE_SPACING_MS);
  }

  function enqueueAlert(kind: AlertKind): void {
    queuedKinds.push(kind);
    if (spacingTimer === undefined) playNextAlert();
  }

  function stopAlerts(): void {
    queuedKinds = [];
    clearTimeout(spacingTimer);
    spacingTimer = undefined;
    replaceRhythm([]);
    tonePlayer.stopTones().catch(logPlaybackFailure);
  }

  function previewAlert(kind: AlertKind): void {
    stopAlerts();
    enqueueAlert(kind);
  }

  return { enqueueAlert, previewAlert, stopAlerts, playHaptic };
}
