import type { events as en } from "../en/events";

export const events: typeof en = {
  description: "Etkinlikler, aile paketleri ve tekneler. Tarih ve saatleri Seanslar sayfasındadır.",
  add: "Etkinlik ekle",
  "new": "Yeni etkinlik",
  empty: {
    title: "Henüz etkinlik yok",
    description: "Konser, atölye, aile paketi veya tekne turu ekleyin.",
  },
  needsVenue: "Her etkinlik bir mekânda yapılır; önce bir mekânınız olmalı.",
  nextSession: "Sonraki seans",
  noSessions: "Planlanmadı",
  venueArchived: "Mekânı arşivde olduğu için ziyaretçilere gösterilmiyor.",
  locked: "Rezervasyon alındıktan sonra değiştirilemez.",
  category: "Kategori",
  chooseCategory: "Kategori seçin",
  kidsHint: "Bu kategoride yalnızca çocuklar için yer ayırtılabilir.",
  programme: "Program",
  noProgramme: "Bir programa bağlı değil",
  deleteWarning: "Seansları da silinir; ziyaretçilerin gün planlarından çıkar.",
  nextStep: {
    title: "Sırada seanslar var",
    description: "Yaklaşan seansı olmadığı için ziyaretçiler yer ayırtamıyor.",
    action: "Seans ekle",
  },
  price: {
    title: "Ücret",
    description: "Uygulamada ödeme alınmaz; ücreti ve mekânda ödeneceğini belirtin.",
    note: "Ücret notu",
    item: "Dahil olan",
    addItem: "Dahil olanları ekle",
  },
  ages: {
    title: "Çocukların yaşı",
    description: "Sınır koyarsanız uygulama her çocuğun yaşını sorar ve kontrol eder.",
  },
  boat: {
    title: "Tekneye biniş",
    type: "Sefer türü",
    pier: "Kalkış iskelesi",
    boardingMinutes: "Biniş süresi (dakika)",
    boardingHint: "Binişin kalkıştan ne kadar önce başladığı.",
    stepFreeBoarding: "Basamaksız biniş",
  },
};
