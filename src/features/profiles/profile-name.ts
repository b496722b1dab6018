export const MAX_NAME_LENGTH = 30;

/** White space and zero-width characters only. */
const BLANK_PATTERN = /^[\s\u200B-\u200D\u2060]*$/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036F]/g;

function normalizeName(input: string): string {
  return input.normalize("NFC").trim();
}

/** Counts the code points of the normalised name. */
export function getNameLength(input: string): number {
  return Array.from(normalizeName(input)).length;
}

export function findNameError(input: string): "blank" | "tooLong" | null {
  if (BLANK_PATTERN.test(input)) return "blank";
  return getNameLength(input) > MAX_NAME_LENGTH ? "tooLong" : null;
}

/** Names that differ only in case, accents or spacing have the same key. */
function getComparisonKey(name: string): string {
  return name
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_ACCENT_PATTERN, "")
    .replace(/\s+/g, " ");
}

/** Normalises `input` and, if it is taken, appends the lowest free suffix within MAX_NAME_LENGTH. */
export function createUniqueName(input: string, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(getComparisonKey));
  const baseName = normalizeName(input);
  let name = baseName;
  for (let copyNumber = 2; existingKeys.has(getComparisonKey(name)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const baseCodePoints = Array.from(baseName).slice(0, MAX_NAME_LENGTH - suffix.length);
    name = baseCodePoints.join("").trimEnd() + suffix;
  }
  return name;
}
