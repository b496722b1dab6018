import type { Language } from "@/src/types/settings";

const LOCALES: Record<Language, string> = {
  en: "en-GB",
  es: "es-ES",
  pt: "pt-BR",
  fr: "fr-FR",
  de: "de-DE",
};

const DATE_STYLES = {
  weekday: { weekday: "short" },
  day: { weekday: "short", day: "numeric", month: "short" },
  dayWithYear: { day: "numeric", month: "short", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export function formatLocalDate(localDate: string, language: Language, style: DateStyle): string {
  const options = { ...DATE_STYLES[style], timeZone: "UTC" };
  return new Date(localDate).toLocaleDateString(LOCALES[language], options);
}

/** Formats `instant` as HH:mm in the device's current time zone. */
export function formatTimeOfDay(instant: Date): string {
  return [instant.getHours(), instant.getMinutes()]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
