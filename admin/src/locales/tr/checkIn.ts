import type { checkIn as en } from "../en/checkIn";

export const checkIn: typeof en = {
  entrance: "Giriş noktası",
  anyEntrance: "Tüm giriş noktaları",
  code: "Rezervasyon kodu",
  codeHint: "8 karakter",
  codeRequired: "Misafirin QR kodunun altındaki kodu yazın.",
  action: "Giriş al",
  success: "{{name}} giriş yaptı",
  failed: "Kod kontrol edilemedi",
  next: "Sıradaki misafir",
  undo: "Girişi geri al",
  undone: "Giriş geri alındı. Kod yeniden kullanılabilir.",
  camera: {
    start: "Kamerayı aç",
    retry: "Kamerayı yeniden dene",
    stop: "Kamerayı kapat",
    starting: "Kamera bekleniyor…",
    scanning: "QR kodu çerçevenin içinde tutun",
    off: {
      title: "Misafirin QR kodunu okutun",
      description:
        "Kod, Meltem uygulamasındaki rezervasyonda yer alır. Aşağıya elle de yazabilirsiniz.",
    },
    denied: {
      title: "Kameraya erişilemiyor",
      description:
        "Tarayıcının site ayarlarından izin verip kamerayı kullanan uygulamaları kapatın veya kodu aşağıya yazın.",
    },
    missing: {
      title: "Kamera bulunamadı",
      description: "Kodu aşağıya yazın veya bu sayfayı bir telefonda açın.",
    },
    insecure: {
      title: "Kamera için güvenli adres gerekli",
      description: "Paneli https:// ile başlayan adresinden açın veya kodu aşağıya yazın.",
    },
  },
  outcomes: {
    valid: {
      title: "Geçerli",
      description: "Giriş kaydedildi. {{guests}} girebilir.",
    },
    already_used: {
      title: "Zaten kullanılmış",
      description: "Bu kodla giriş yapılmış: {{time}}.",
    },
    cancelled: {
      title: "İptal edilmiş",
      description: "Giriş vermeyin: bu rezervasyon iptal edilmiş.",
      declined: "Giriş vermeyin: otel bu rezervasyonu kabul etmemiş.",
      no_show:
        "Bu rezervasyon gelmedi olarak işaretlenmiş. Yenisi için mekân sorumlusuna başvurun.",
    },
    pending: {
      title: "Onay bekliyor",
      description: "Mekân sorumlusu odayı onayladıktan sonra yeniden okutun.",
    },
    wrong_day: {
      title: "Yanlış gün",
      description: "Bu rezervasyon {{date}} günü için.",
    },
    wrong_venue: {
      title: "Yanlış mekân",
      description: "Bu rezervasyon {{venueName}} için. Lütfen misafiri oraya yönlendirin.",
    },
    unknown: {
      title: "Kod bulunamadı",
      description: "Bu kodla bir rezervasyon yok. Kodlar 8 karakterdir; 0, O, 1 ve I içermez.",
    },
  },
};
