import type { Locale, LocalizedText } from "../database/schema/columns.js";
import type { StaffMemberRow, StaffRole } from "../database/schema/staff.js";
import type { MailContent } from "../mail/mail-content.js";

const ROLE_NAMES: Record<StaffRole, LocalizedText> = {
  door: { en: "Door staff", tr: "Kapı görevlisi" },
  manager: { en: "Manager", tr: "Mekân sorumlusu" },
  administrator: { en: "Administrator", tr: "Yönetici" },
};

const INVITATION_TEXT = {
  en: {
    subject: "You’re invited to the Meltem staff console",
    greeting: "Welcome to the team",
    instructions:
      "Sign in to the staff console with the address below. There is no password: we email you a code each time.",
    emailLabel: "Email",
    roleLabel: "Role",
    buttonLabel: "Open the console",
  },
  tr: {
    subject: "Meltem personel paneline davet edildiniz",
    greeting: "Ekibe hoş geldiniz",
    instructions:
      "Personel paneline aşağıdaki e-posta adresiyle giriş yapabilirsiniz. Şifre gerekmez; her girişte size bir kod göndeririz.",
    emailLabel: "E-posta",
    roleLabel: "Rol",
    buttonLabel: "Paneli aç",
  },
};

export function createInvitationMail(member: StaffMemberRow, consoleUrl: string): MailContent {
  const { locale, name, email, role } = member;
  const text = INVITATION_TEXT[locale];
  return {
    locale,
    subject: text.subject,
    heading: `${text.greeting}, ${name}`,
    paragraphs: [text.instructions],
    facts: [
      { label: text.emailLabel, value: email },
      { label: text.roleLabel, value: ROLE_NAMES[role][locale] },
    ],
    button: { label: text.buttonLabel, url: consoleUrl },
  };
}

export function createNoStaffAccountMail(locale: Locale): MailContent {
  if (locale === "tr") {
    return {
      locale,
      subject: "Meltem personel paneline giriş",
      heading: "Bu adrese ait personel hesabı yok",
      paragraphs: [
        "Bu adresle personel paneli için giriş kodu istendi. Davet aldığınız adresi deneyin ya da bir yöneticiden sizi davet etmesini isteyin.",
      ],
      footnotes: ["Kodu siz istemediyseniz bu e-postayı dikkate almayabilirsiniz."],
    };
  }
  return {
    locale,
    subject: "Signing in to the Meltem staff console",
    heading: "This address has no staff account",
    paragraphs: [
      "Someone asked for a staff console code for this address. Try the address at which you were invited, or ask an administrator to invite you.",
    ],
    footnotes: ["If you didn’t ask for a code, you can ignore this email."],
  };
}
