import type { Locale } from "../database/schema/columns.js";
import type { MailContent } from "../mail/mail-content.js";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "./sign-in-limits.js";

export function createSignInCodeMail(locale: Locale, code: string): MailContent {
  if (locale === "tr") {
    return {
      locale,
      subject: `Meltem giriş kodunuz: ${code}`,
      heading: "Giriş kodunuz",
      paragraphs: [
        `Bu kodu giriş sayfasına yazın. Kod ${SIGN_IN_CODE_LIFETIME_MINUTES} dakika geçerlidir ve bir kez kullanılabilir.`,
      ],
      code: { label: "Giriş kodu", value: code },
      footnotes: [
        "Kodu kimseyle paylaşmayın. Siz istemediyseniz bu e-postayı dikkate almayabilirsiniz.",
      ],
    };
  }
  return {
    locale,
    subject: `${code} is your Meltem sign-in code`,
    heading: "Your sign-in code",
    paragraphs: [
      `Enter this code on the sign-in page. It lasts ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes and works once.`,
    ],
    code: { label: "Sign-in code", value: code },
    footnotes: ["Never share this code. If you didn’t ask for it, you can ignore this email."],
  };
}
