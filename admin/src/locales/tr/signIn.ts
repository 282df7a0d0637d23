import type { signIn as en } from "../en/signIn";

export const signIn: typeof en = {
  title: "Giriş yapın",
  introduction: "E-postanıza altı haneli bir kod göndereceğiz. Davetin geldiği adresi kullanın.",
  sendCode: "Devam et",
  codeTitle: "E-postanızı kontrol edin",
  codeIntroduction: "Bu adres ekipte kayıtlıysa bir kod gönderdik:",
  code: "Altı haneli kod",
  incompleteCode: "Kodun altı hanesini de girin.",
  submit: "Giriş yap",
  resend: "Yeni kod gönder",
  resent: "Yeni kod gönderildi. En son e-postadaki kodu kullanın.",
  changeEmail: "Adresi değiştir",
  sessionEnded: "Oturumunuz sona erdi. Kaldığınız yerden devam etmek için yeniden giriş yapın.",
};
