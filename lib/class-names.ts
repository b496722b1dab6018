import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

export function mergeClassNames(...values: ClassValue[]): string {
  return twMerge(clsx(values));
}
