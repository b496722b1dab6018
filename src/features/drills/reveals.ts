/** One hold of the covered dial, on the dive clock. `endS` is null while the hold lasts. */
export type Reveal = { startS: number; endS: number | null };

export function isRevealOpen(reveals: Reveal[]): boolean {
  return reveals.at(-1)?.endS === null;
}

export function closeReveals(reveals: Reveal[], timeS: number): Reveal[] {
  return reveals.map(({ startS, endS }) => ({ startS, endS: endS ?? timeS }));
}

/** Counts the reveals between exit and `coveredUntilS`, and finds the longest time without one. */
export function summarizeReveals(
  reveals: Reveal[],
  coveredUntilS: number,
): { revealCount: number; maxRevealGapS: number } {
  let revealCount = 0;
  let maxRevealGapS = 0;
  let gapStartS = 0;
  for (const { startS, endS } of reveals) {
    // The dive clock stays at 0 during the Surprise wait.
    const endedBeforeExit = endS === 0;
    if (endedBeforeExit || startS >= coveredUntilS) continue;
    revealCount += 1;
    maxRevealGapS = Math.max(maxRevealGapS, startS - gapStartS);
    gapStartS = endS ?? coveredUntilS;
  }
  return { revealCount, maxRevealGapS: Math.max(maxRevealGapS, coveredUntilS - gapStartS) };
}
