// Hermes has no Intl.PluralRules. Import this module before the app's, to load them without it.
Reflect.deleteProperty(Intl, "PluralRules");
