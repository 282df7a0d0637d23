import { createRequire } from "node:module";
import type { en } from "../../../client/src/locales/en";
import type { Language } from "../demo/demo";

export type Translations = typeof en;

// The client is a CommonJS package, whose named exports `import` cannot see.
const require = createRequire(import.meta.url);

export function loadTranslations(language: Language): Translations {
  return require(`../../../client/src/locales/${language}/index.ts`)[language];
}
