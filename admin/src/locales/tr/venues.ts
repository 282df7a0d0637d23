import type { venues as en } from "../en/venues";

export const venues: typeof en = {
  description: "Ziyaretçilerin uygulamada gördüğü tüm oteller, restoranlar, mağazalar ve konutlar.",
  add: "Mekân ekle",
  "new": "Yeni mekân",
  empty: {
    title: "Henüz mekân yok",
    description:
      "İlk oteli, restoranı veya mağazayı ekleyin. Kaydettiğiniz anda uygulamada görünür.",
  },
  noneAssigned: "Size atanmış bir mekân yok. Bir yöneticiye başvurun.",
  featured: "Öne çıkan",
  bookingsOff: "Rezervasyon kapalı",
  typeLocked: "Oda tipi veya servis planı varken değiştirilemez.",
  deleteWarning:
    "Oda tipleri, servis planı ve etkinlikleri de silinir; ziyaretçilerin gün planlarından çıkar.",
  nextStep: {
    rooms: {
      badge: "Oda tipi yok",
      title: "Sırada odalar var",
      description:
        "Ziyaretçiler, geceleri satışa açılmış bir oda tipi olduğunda rezervasyon yapabilir.",
      action: "Odaları ayarla",
    },
    tables: {
      badge: "Servis planı yok",
      title: "Sırada servis planı var",
      description: "Öğünleri ve saatlerini belirlediğinizde ziyaretçiler masa ayırtabilir.",
      action: "Masaları ayarla",
    },
  },
  hotel: {
    title: "Giriş ve çıkış",
    description: "Mevcut rezervasyonların saatleri değişmez.",
    checkInTime: "Giriş saati",
    checkOutTime: "Çıkış saati",
  },
  ages: {
    title: "Yaş aralığı",
    description:
      "Mekânın uygun olduğu yaşlar. Rezervasyon sınırları her etkinlikte ayrıca belirlenir.",
  },
  residence: {
    title: "Konut bilgileri",
    description: "Ziyaretçilerin bilgi talebi gönderebildiği Yaşam bölümünde gösterilir.",
    sizeM2: "Büyüklük (m²)",
    bedrooms: "Yatak odası",
    bathrooms: "Banyo",
    feature: "Özellik",
    addFeature: "Özellik ekle",
  },
  listing: {
    title: "Listeleme",
    description: "Ziyaretçilerin kullandığı filtreler ve mekânın nasıl sunulduğu.",
    categories: "Kategoriler",
    cuisines: "Mutfaklar",
    features: "Özellikler",
    priceLevel: "Fiyat düzeyi",
    noPriceLevel: "Yok",
    news: "Duyuru",
    newsHint: "İsteğe bağlı.",
    bookable: "Rezervasyona açık",
    bookableHint: "Kapatırsanız yeni rezervasyon alınmaz; mevcut olanlar korunur.",
    familyBookableHint: "Bir etkinliğine rezervasyon almayı durdurmak için o etkinliği arşivleyin.",
    featuredHint: "Uygulamanın ana sayfasında gösterilir. Yalnızca yöneticiler değiştirebilir.",
  },
  hours: {
    title: "Çalışma saatleri",
    description:
      "İstanbul saatiyle. Gece yarısını geçiyorsa kapanış saatini yazmanız yeterli, örneğin 02:00.",
    alwaysOpen: "7/24 açık yap",
    opens: "Açılış",
    closes: "Kapanış",
    closed: "Kapalı",
    fullDay: "24 saat",
    midnight: "Gece yarısına kadar",
    nextDay: "Ertesi gün kapanır",
    addPeriod: "Saat aralığı ekle",
    removePeriod: "Bu saat aralığını kaldır",
    invalidTime: "İki saati de yazın, örneğin 09:30.",
    overlap: "Bu aralık, başka bir aralık bitmeden başlıyor.",
    copy: {
      open: "Diğer günlere kopyala",
      title: "{{weekday}} saatlerini kopyala",
      targets: "Saatleri değişecek günler",
      confirm: "Kopyala",
    },
  },
  exceptions: {
    title: "Tatiller ve özel saatler",
    description:
      "Seçilen tarihte haftalık saatlerin yerine geçer. Masalar ve seanslar kendi sayfalarından kapatılır.",
    add: "Tarih ekle",
    "new": "Yeni tarih",
    date: "Tarih",
    label: "Günün adı",
    open: "O gün açık",
  },
};
