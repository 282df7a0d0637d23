import type { signIn as en } from "../en/signIn";

export const signIn: typeof en = {
  action: "Giriş yap",
  // A no-break space keeps the last word from wrapping alone.
  title: {
    table: "Masanızı ayırtmak için giriş\u00a0yapın",
    room: "Odanızı ayırtmak için giriş\u00a0yapın",
    event: "Yerinizi ayırtmak için giriş\u00a0yapın",
    bookings: "Rezervasyonlarınızı görmek için giriş\u00a0yapın",
    plan: "Gününüzü planlamak için giriş\u00a0yapın",
    enquiry: "Talebinizi göndermek için giriş\u00a0yapın",
    notifications: "Haber almak için giriş\u00a0yapın",
    general: "Rezervasyon ve plan için giriş\u00a0yapın",
  },
  explanation: "E-postanıza altı haneli bir kod göndereceğiz. Şifre hatırlamanıza gerek yok.",
  email: "E-posta",
  emailPlaceholder: "adiniz@example.com",
  emailHasTurkishLetter: "Adresi “{{letter}}” gibi Türkçe harfler kullanmadan yazın",
  emailInvalid: "adiniz@example.com gibi bir e-posta adresi girin",
  keepBrowsing: "Göz atmaya devam et",
};
