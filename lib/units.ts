import type { Unit } from "@/src/types/jump";

const FEET_PER_METRE = 3.28084;

export function convertFromFeet(valueFt: number, unit: Unit): number {
  "worklet";
  return unit === "ft" ? valueFt : valueFt / FEET_PER_METRE;
}

export function convertToFeet(value: number, unit: Unit): number {
  return unit === "ft" ? value : value * FEET_PER_METRE;
}
