import { en } from "@/locales/en";
import { tr } from "@/locales/tr";

function loadI18nWithoutPluralRules(locale) {
  jest.resetModules();
  delete Intl.PluralRules;
  return require("./i18n").createI18n(locale);
}

// `count` is exempt, since a singular form may spell its number out.
function listPlaceholders(resource) {
  if (typeof resource === "string") return [...new Set(resource.match(/{{(?!count\b)\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test.each([
  ["en", 1, "1 night"],
  ["en", 3, "3 nights"],
  ["tr", 3, "3 gece"],
])("without Intl.PluralRules, the %s night count for %d is %j", (locale, count, expected) => {
  const { t } = loadI18nWithoutPluralRules(locale);

  expect(t("common.nightCount", { count })).toBe(expected);
});

test("every Turkish text has the placeholders of its English text", () => {
  expect(listPlaceholders(tr)).toEqual(listPlaceholders(en));
});
