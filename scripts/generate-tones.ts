/** Writes the four alert tones to assets/tones as mono 16-bit WAV files. */
import { mkdirSync, writeFileSync } from "node:fs";
import { WaveFile } from "wavefile";

import { ALERT_KINDS, type AlertKind } from "@/src/types/jump";

const OUTPUT_DIRECTORY = "assets/tones";
const SAMPLE_RATE_HZ = 44_100;
/** Android can drop the first playback of a clip that is shorter than 1 s. */
const DURATION_S = 1.2;
/** Every sound fades in and out over this time, which prevents clicks. */
const FADE_S = 0.008;
/** Each tone is scaled to this RMS level over its full length, for equal loudness. */
const TARGET_RMS = 0.36;

type Waveform = (timeS: number) => number;

function getFadeGain(timeS: number, durationS: number): number {
  const progress = Math.min(Math.max(Math.min(timeS, durationS - timeS) / FADE_S, 0), 1);
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

function createBeeps(frequencyHz: number, periodS: number, beepS: number): Waveform {
  return (timeS) =>
    getFadeGain(timeS % periodS, beepS) * Math.sin(2 * Math.PI * frequencyHz * timeS);
}

function createSweep(lowHz: number, highHz: number, periodS: number): Waveform {
  const centerHz = (lowHz + highHz) / 2;
  const deviationHz = (highHz - lowHz) / 2;
  // The phase is the integral of centerHz - deviationHz * cos(2 * PI * timeS / periodS).
  return (timeS) =>
    Math.sin(
      2 * Math.PI * centerHz * timeS -
        deviationHz * periodS * Math.sin((2 * Math.PI * timeS) / periodS),
    );
}

function createNote(frequencyHz: number, startS: number, durationS: number): Waveform {
  return (timeS) => {
    const elapsedS = timeS - startS;
    const gain = getFadeGain(elapsedS, durationS) * Math.exp(-1.3 * elapsedS);
    return gain * Math.sin(2 * Math.PI * frequencyHz * elapsedS);
  };
}

function mixWaveforms(first: Waveform, second: Waveform): Waveform {
  return (timeS) => first(timeS) + second(timeS);
}

const WAVEFORMS: Record<AlertKind, Waveform> = {
  breakoff: createBeeps(2000, 0.42, 0.22),
  pull: createBeeps(2800, 0.125, 0.07),
  hardDeck: createSweep(2000, 3500, 0.3),
  canopyCheck: mixWaveforms(createNote(1175, 0, 0.22), createNote(880, 0.22, 0.98)),
};

function renderSamples(waveform: Waveform): number[] {
  const samples = Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, index) => {
    const timeS = index / SAMPLE_RATE_HZ;
    return waveform(timeS) * getFadeGain(timeS, DURATION_S);
  });
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  return samples.map((sample) => Math.round((sample / rms) * TARGET_RMS * 32_767));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const kind of ALERT_KINDS) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, "16", renderSamples(WAVEFORMS[kind]));
  writeFileSync(`${OUTPUT_DIRECTORY}/${kind}.wav`, file.toBuffer());
}
