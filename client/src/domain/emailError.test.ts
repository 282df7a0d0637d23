import { createI18n } from "@/core/i18n";
import { formatEmailError } from "./emailError";

const { t } = createI18n("en");

test.each([
  ["İpek@example.com", "Type the address without Turkish letters, such as “İ”"],
  ["ada@gmaıl.com", "Type the address without Turkish letters, such as “ı”"],
  ["ada@example", "Enter an email address, such as you@example.com"],
])("the error for %s is: %s", (email, expected) => {
  expect(formatEmailError(email, t)).toBe(expected);
});
