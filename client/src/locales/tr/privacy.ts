import type { privacy as en } from "../en/privacy";

export const privacy: typeof en = {
  title: "Gizlilik politikası",
  signInLink: "Verileriniz hakkında <underline>gizlilik politikamızı</underline> okuyun.",
  summary: {
    title: "Reklam yok, takip yok",
    body: "Hesap açmadan gezinebilirsiniz. Uygulama ile sunucumuz arasındaki tüm iletişim şifrelenir.",
  },
  stored: {
    title: "Neleri, neden saklıyoruz?",
    body: [
      "Giriş yapmanız ve size yazabilmemiz için: e-posta adresiniz, diliniz ve bildirim tercihleriniz.",
      "Rezervasyonlarınız için: adınız, verdiyseniz telefon numaranız, ayırttığınız yer, notlarınız ve etkinlik gerektiriyorsa çocuklarınızın yaşları.",
      "Her telefonda görebilmeniz için: planınız, bekleme listeniz, talepleriniz ve bildirimleriniz. Bildirimlere izin verirseniz onları bu telefona ulaştıran anahtarı da saklarız.",
    ].join("\n"),
  },
  device: {
    title: "Telefonunuzda kalanlar",
    body: [
      "Konumunuz, basamaksız rota tercihiniz, kaydettiğiniz mekânlar ve arattığınız sözcükler bize gönderilmez. Rotalar ve hatırlatmalar telefonunuzda hesaplanır.",
      "Profilinizin, biletlerinizin, planınızın ve mesajlarınızın bir kopyası çevrimdışı kullanım için tutulur. Çıkış yaptığınızda bu kopya, kaydettiğiniz mekânlar, aramalarınız, hatırlatmalarınız ve çocuklarınızın yaşları silinir. Dil ve basamaksız rota ayarları kalır.",
    ].join("\n"),
  },
  recipients: {
    title: "Kimler görür?",
    body: [
      "Mekân çalışanları, o mekâna yaptığınız rezervasyon ve talepleri iletişim bilgilerinizle birlikte görür. Tesis yöneticileri bunları tüm mekânlar için görür.",
      "Size gönderdiğimiz mesajları, Apple ya da Google dahil, e-posta ve bildirim sağlayıcılarımız iletir.",
      "Haritayı Apple ya da Google çizer; baktığınız bölgeyi ve arattığınız başlangıç adresini görebilirler.",
    ].join("\n"),
  },
  crashes: {
    title: "Hata raporları",
    body: "Uygulama hata verirse hata izleme hizmetimiz Sentry’ye bir rapor gönderebilir. Rapor hatayı, telefonu ve uygulama sürümünü anlatır; iletişim bilgilerinizi, notlarınızı, oturum anahtarınızı ve konumunuzu içermez.",
  },
  retention: {
    title: "Ne kadar saklıyoruz?",
    body: [
      "Siz “Hesabımı sil”i seçene kadar. Silme hemen gerçekleşir; önce yaklaşan rezervasyonların iptal edilmesi gerekir.",
      "Mekânlar her rezervasyonun kodunu, tarihlerini, kişi sayısını ve tutarını sizinle bağlantısı olmadan saklar. Kötüye kullanımı önlemek için giriş denemeleri, e-posta ve ağ adresinizin özet değeri üzerinden yaklaşık bir gün boyunca sayılır.",
    ].join("\n"),
  },
  rights: {
    title: "Haklarınız",
    body: "Hesap bölümünden adınızı ve telefon numaranızı düzeltebilir ya da hesabınızı silebilirsiniz. Verilerinizin bir kopyası ve diğer talepleriniz için danışmaya başvurun.",
  },
};
