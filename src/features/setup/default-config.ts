import type { JumpConfig } from "@/src/types/jump";

export const DEFAULT_CONFIG: JumpConfig = {
  exitAltFt: 14_000,
  position: "belly",
  breakoffFt: 5500,
  pullFt: 3500,
  hardDeckFt: 2000,
  canopyCheckFt: 1000,
  openingFt: 3000,
  canopyRateFps: 15,
  surprise: false,
  practiceMode: "guided",
};
