import { readFileSync } from "node:fs";
import { WaveFile } from "wavefile";

const SAMPLE_RATE_HZ = 44_100;

function readSamples(kind) {
  const samples = new WaveFile(
    new Uint8Array(readFileSync(`assets/tones/${kind}.wav`)),
  ).getSamples();
  return Array.from(samples, (sample) => sample / 32_768);
}

describe.each([
  ["breakoff", 2000],
  ["pull", 2800],
  ["hardDeck", 2300],
  ["canopyCheck", 1175],
])("the %s tone", (kind, expectedPitchHz) => {
  const samples = readSamples(kind);

  test("lasts 1.0 to 1.5 s", () => {
    expect(Math.abs(samples.length / SAMPLE_RATE_HZ - 1.25)).toBeLessThanOrEqual(0.25);
  });

  test("starts and ends at silence", () => {
    expect([samples[0], samples.at(-1)]).toEqual([expect.closeTo(0), expect.closeTo(0)]);
  });

  test("has the common RMS level", () => {
    expect(
      Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length),
    ).toBeCloseTo(0.36);
  });

  test(`opens near ${expectedPitchHz} Hz`, () => {
    const opening = samples.slice(0, SAMPLE_RATE_HZ * 0.07);
    const cycleCount = opening.filter(
      (sample, index) => sample > 0 && opening[index - 1] <= 0,
    ).length;

    expect(cycleCount / 0.07 / expectedPitchHz).toBeCloseTo(1, 1);
  });
});
