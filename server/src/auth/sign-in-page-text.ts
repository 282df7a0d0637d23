import type { Locale } from "../database/schema/columns.js";
import { SIGN_IN_CODE_LIFETIME_MINUTES } from "./sign-in-limits.js";

const en = {
  title: "Sign in to Meltem",
  scriptRequired: "Turn on JavaScript in your browser to sign in.",
  email: {
    heading: "Sign in with your email",
    introduction: "We’ll email you a six-digit code. There is no password to remember.",
    label: "Email",
    placeholder: "you@example.com",
    submit: "Continue",
  },
  code: {
    heading: "Check your email",
    label: "Six-digit code",
    submit: "Sign in",
    resend: "Send a new code",
    changeEmail: "Change email",
    hint: `The code lasts ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you can’t see it, look in your spam folder.`,
  },
  success: {
    heading: "Code accepted",
    introduction: "We’re taking you back to the app.",
    openApp: "Return to Meltem",
  },
  invalidLink: {
    heading: "This sign-in link doesn’t work",
    introduction:
      "Close this page and sign in again from the Meltem app. If it happens again, update the app.",
  },
  /** Shown by the page's script, which replaces `{time}` with a phrase such as "in 5 minutes". */
  messages: {
    sending: "Sending a six-digit code to",
    sent: "Enter the code we sent to",
    resent: "We’ve sent a new code. Use the one in the latest email.",
    invalidEmail: "Check your email address. It should look like you@example.com.",
    incompleteCode: "Enter all six digits of the code.",
    incorrectCode: "That code isn’t right. Check the latest email and try again.",
    expiredCode: "That code has expired or was tried too many times. Send a new code.",
    rateLimited: "Too many requests. You can try again {time}.",
    mailUnavailable: "We couldn’t send the email just now. Please try again in a moment.",
    offline: "We couldn’t reach Meltem. Check your connection and try again.",
    unexpected: "Something went wrong on our side. Please try again.",
  },
};

const tr: typeof en = {
  title: "Meltem’e giriş yapın",
  scriptRequired: "Giriş yapmak için tarayıcınızda JavaScript’i açın.",
  email: {
    heading: "E-postanızla giriş yapın",
    introduction: "Size altı haneli bir kod göndereceğiz. Şifre hatırlamanıza gerek yok.",
    label: "E-posta",
    placeholder: "adiniz@example.com",
    submit: "Devam et",
  },
  code: {
    heading: "E-postanızı kontrol edin",
    label: "Altı haneli kod",
    submit: "Giriş yap",
    resend: "Yeni kod gönder",
    changeEmail: "Adresi değiştir",
    hint: `Kod ${SIGN_IN_CODE_LIFETIME_MINUTES} dakika geçerlidir. Göremiyorsanız istenmeyen e-posta klasörünüze bakın.`,
  },
  success: {
    heading: "Kod doğrulandı",
    introduction: "Sizi uygulamaya yönlendiriyoruz.",
    openApp: "Meltem’e dön",
  },
  invalidLink: {
    heading: "Bu giriş bağlantısı geçersiz",
    introduction:
      "Bu sayfayı kapatıp Meltem uygulamasından yeniden giriş yapın. Sorun sürerse uygulamayı güncelleyin.",
  },
  messages: {
    sending: "Altı haneli kod şu adrese gönderiliyor:",
    sent: "Şu adrese gönderdiğimiz kodu girin:",
    resent: "Yeni bir kod gönderdik. En son e-postadaki kodu kullanın.",
    invalidEmail: "E-posta adresinizi kontrol edin. Örnek: adiniz@example.com",
    incompleteCode: "Kodun altı hanesini de girin.",
    incorrectCode: "Kod hatalı. En son e-postayı kontrol edip yeniden deneyin.",
    expiredCode: "Kodun süresi doldu ya da çok fazla deneme yapıldı. Yeni bir kod isteyin.",
    rateLimited: "Çok fazla istek gönderildi. {time} yeniden deneyebilirsiniz.",
    mailUnavailable: "E-postayı şu anda gönderemedik. Lütfen birazdan yeniden deneyin.",
    offline: "Meltem’e ulaşamadık. Bağlantınızı kontrol edip yeniden deneyin.",
    unexpected: "Bizden kaynaklanan bir sorun oluştu. Lütfen yeniden deneyin.",
  },
};

export const SIGN_IN_PAGE_TEXT: Record<Locale, typeof en> = { en, tr };
