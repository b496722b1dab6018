import type { SliderField } from "@/src/features/setup/control-values";

export const FIELD_LABEL_KEYS = {
  breakoffFt: "alerts.breakoff",
  pullFt: "alerts.pull",
  hardDeckFt: "alerts.hardDeck",
  canopyCheckFt: "alerts.canopyCheck",
  openingFt: "setup.openingAltitude",
  canopyRateFps: "setup.descentRate",
} as const satisfies Record<SliderField, string>;
