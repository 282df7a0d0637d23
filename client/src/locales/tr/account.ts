import type { account as en } from "../en/account";

export const account: typeof en = {
  title: "Hesap",
  enquiries: "Bilgi taleplerim",
  version: "Meltem · Sürüm {{version}}",
  guest: {
    title: "Meltem’e hoş geldiniz",
    message: "Giriş yapın; yer ayırtın, gününüzü planlayın, biletleriniz hep yanınızda olsun.",
  },
  profile: {
    title: "Profil",
    addName: "Adınızı ekleyin",
    emailHint: "Bu adresle giriş yaparsınız; onaylarınızı da bu adrese göndeririz.",
    saved: "Profiliniz kaydedildi",
  },
  language: { title: "Dil", hint: "Uygulamada, e-postalarınızda ve bildirimlerinizde kullanılır." },
  stepFree: { title: "Basamaksız rotalar", hint: "Merdivensiz yolları göster" },
  signOut: {
    action: "Çıkış yap",
    title: "Çıkış yapılsın mı?",
    message:
      "Biletleriniz, hatırlatmalarınız, kaydettiğiniz mekânlar ve aramalarınız bu telefondan silinir. Rezervasyonlarınız ve planınız hesabınızda kalır.",
  },
  deletion: {
    title: "Hesabımı sil",
    action: "Hesabı sil",
    signedOutTitle: "Hesabınızı silmek için giriş yapın",
    signedOutMessage: "Kimliğinizi doğrulamak için e-postanıza bir kod göndereceğiz.",
    blocked_one: "Yaklaşan {{count}} rezervasyonunuz var",
    blocked_other: "Yaklaşan {{count}} rezervasyonunuz var",
    removed: {
      title: "Hemen silinenler",
      body: "Adınız, e-posta adresiniz, telefon numaranız, planınız, talepleriniz, bildirimleriniz, bekleme listeniz ile rezervasyonlarınızdaki notlar ve çocuk yaşları.\nTüm telefonlardaki oturumlarınız kapanır.",
    },
    kept: {
      title: "Adınız olmadan saklananlar",
      body: "Mekânlar her rezervasyonun kodunu, tarihlerini, kişi sayısını ve tutarını saklar. Bu kayıtların sizinle bağlantısı kalmaz.",
    },
    confirmTitle: "Hesabınız silinsin mi?",
    confirmMessage:
      "Bu işlem geri alınamaz. Yeniden giriş yaparsanız boş bir profille başlarsınız.",
    confirm: "Kalıcı olarak sil",
    keep: "Vazgeç",
    done: "Hesabınız silindi",
  },
  cancellation: {
    action_one: "Bu rezervasyonu iptal et",
    action_other: "Bu {{count}} rezervasyonu iptal et",
    title_one: "Rezervasyon iptal edilsin mi?",
    title_other: "{{count}} rezervasyon iptal edilsin mi?",
    message: "Yerleriniz diğer misafirlere açılır. Bu işlem geri alınamaz.",
    confirm: "Evet, iptal et",
    keep_one: "Vazgeç",
    keep_other: "Vazgeç",
    done_one: "Rezervasyonunuz iptal edildi",
    done_other: "Rezervasyonlarınız iptal edildi",
  },
  pastDeadline: {
    title: "Uygulamadan iptal etme süresi doldu",
    message: "İptal için mekânı arayın ya da rezervasyon başladıktan sonra yeniden deneyin.",
    call: "Ara: {{venue}}",
  },
  crash: {
    title: "Bir sorun oluştu",
    message: "Rezervasyonlarınız güvende. Devam etmek için Meltem’i yeniden başlatın.",
    restart: "Yeniden başlat",
  },
};
