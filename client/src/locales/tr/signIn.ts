import type { signIn as en } from "../en/signIn";

export const signIn: typeof en = {
  action: "Giriş yap",
  title: {
    table: "Masanızı ayırtmak için giriş yapın",
    room: "Odanızı ayırtmak için giriş yapın",
    event: "Yerinizi ayırtmak için giriş yapın",
    bookings: "Rezervasyonlarınızı görmek için giriş yapın",
    plan: "Gününüzü planlamak için giriş yapın",
    enquiry: "Talebinizi göndermek için giriş yapın",
    notifications: "Haber almak için giriş yapın",
    general: "Rezervasyon ve plan için giriş yapın",
  },
  explanation: "E-postanıza altı haneli bir kod göndereceğiz. Şifre hatırlamanıza gerek yok.",
  email: "E-posta",
  emailPlaceholder: "adiniz@example.com",
  emailInvalid: "adiniz@example.com gibi bir e-posta adresi girin",
  keepBrowsing: "Göz atmaya devam et",
};
