import type { Unit } from "@/src/types/jump";
import type { Language } from "@/src/types/settings";

import { convertFromFeet } from "./units";

// Intl is not used: it is unverified in worklets, and Barlow lacks the U+202F of its French output.
const SEPARATORS: Record<Language, { group: string; decimal: string }> = {
  en: { group: ",", decimal: "." },
  es: { group: ".", decimal: "," },
  pt: { group: ".", decimal: "," },
  fr: { group: "\u00A0", decimal: "," },
  de: { group: ".", decimal: "," },
};

/** Rounds a non-negative `value` to `fractionDigits` and applies the language's separators. */
export function formatNumber(value: number, language: Language, fractionDigits = 0): string {
  "worklet";
  const { group, decimal } = SEPARATORS[language];
  const [integerPart = "", fractionPart] = value.toFixed(fractionDigits).split(".");
  const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionPart ? groupedPart + decimal + fractionPart : groupedPart;
}

/** Formats the digital readout, which rounds to the nearest 10 ft or 1 m. */
export function formatReadout(altFt: number, unit: Unit, language: Language): string {
  "worklet";
  const resolution = unit === "ft" ? 10 : 1;
  return formatNumber(Math.round(convertFromFeet(altFt, unit) / resolution) * resolution, language);
}

/** Formats `durationS` as m:ss, rounded to `fractionDigits`. */
export function formatDuration(durationS: number, language: Language, fractionDigits = 0): string {
  const scale = 10 ** fractionDigits;
  const roundedS = Math.round(durationS * scale) / scale;
  const seconds = roundedS % 60;
  const padding = seconds < 10 ? "0" : "";
  return `${Math.floor(roundedS / 60)}:${padding}${formatNumber(seconds, language, fractionDigits)}`;
}
