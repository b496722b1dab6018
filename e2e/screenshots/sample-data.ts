import { createDive, createProfile, subtractHours } from "@/tests/support/records";

export const PROFILES = [
  createProfile("Belly 14k"),
  createProfile("Hop and pop", { exitAltFt: 6000, practiceMode: "dialOnly" }, subtractHours(20)),
  createProfile("Hard deck demo", { position: "headdown" }, subtractHours(50)),
  createProfile(
    "Sunday tracking with the club!",
    { position: "tracking", exitAltFt: 13_000, practiceMode: "holdToReveal" },
    subtractHours(150),
  ),
  ...[1, 2, 3, 4, 5].map((level) =>
    createProfile(`AFF ${level}`, { position: "sitfly" }, subtractHours(300 + level)),
  ),
];

export const GUIDED_DIVES = [
  createDive({ startedAt: subtractHours(2.3) }),
  createDive({
    startedAt: subtractHours(2.5),
    config: { position: "sitfly", exitAltFt: 13_000 },
    abortedAtS: 41,
  }),
  createDive({ startedAt: subtractHours(2.6), config: { position: "headdown" } }),
  createDive({
    startedAt: subtractHours(2.8),
    config: { position: "tracking", exitAltFt: 12_500 },
  }),
  ...[20, 68, 69, 115, 200].map((hourCount) => createDive({ startedAt: subtractHours(hourCount) })),
];

export const DRILLS = [0.4, 0.7, 0.5, 1.1, 0.9, 1.6, 1.3, 2.2].map((errorS, index) =>
  createDive({
    startedAt: subtractHours(1 + index * 17),
    config: { practiceMode: index % 2 ? "dialOnly" : "holdToReveal" },
    tapErrorsS: index === 5 ? { pull: errorS } : { breakoff: -errorS * 0.8, pull: errorS * 1.2 },
    reveals: [5, 14, 22, 31, 39, 46, 52, 58].map((startS) => ({ startS, endS: startS + 2 })),
  }),
);
