// Hermes has no Intl.PluralRules, without which i18next applies English plurals to every language.
import "intl-pluralrules";

import { createInstance, type i18n as I18n } from "i18next";

import { LANGUAGES, type Language } from "@/src/types/settings";

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { pt } from "./pt";
import type { Translation } from "./translation";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS: Record<Language, Translation> = { en, es, pt, fr, de };

/** Returns the first supported language among `languageCodes`, or English. */
export function selectLanguage(languageCodes: (string | null)[]): Language {
  return (
    languageCodes.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? "en"
  );
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: Object.fromEntries(
      LANGUAGES.map((code) => [code, { translation: TRANSLATIONS[code] }]),
    ),
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
