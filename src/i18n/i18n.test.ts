import { LANGUAGES } from "@/src/types/settings";

import { createI18n, selectLanguage, TRANSLATIONS } from "./i18n";

/** Returns `resource` with each string replaced by its sorted placeholders. */
function listPlaceholders(resource) {
  if (typeof resource === "string") return (resource.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test.each(LANGUAGES.filter((language) => language !== "en"))(
  "%s has the placeholders of English",
  (language) => {
    expect(listPlaceholders(TRANSLATIONS[language])).toEqual(listPlaceholders(TRANSLATIONS.en));
  },
);

test.each([
  ["en", ["practices", "practice", "practices"]],
  ["es", ["prácticas", "práctica", "prácticas"]],
  ["pt", ["treinos", "treino", "treinos"]],
  ["fr", ["entraînement", "entraînement", "entraînements"]],
  ["de", ["Übungen", "Übung", "Übungen"]],
])("the %s plurals of 0, 1 and 2 are %j", (language, expectedWords) => {
  const { t } = createI18n(language);

  const words = [0, 1, 2].map((count) =>
    t("log.thisWeek", { count, value: count }).split(/\s/).at(-1),
  );

  expect(words).toEqual(expectedWords);
});

test.each(["<b>&\"'", "{{name}}", "$t(common.save)", "$& $1"])(
  "the user's text %j is interpolated literally",
  (name) => {
    expect(createI18n("en").t("profiles.deleteTitle", { name })).toBe(`Delete “${name}”?`);
  },
);

test.each([
  [["nl", null, "pt", "de"], "pt"],
  [["ja"], "en"],
])("the device languages %j select %s", (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
