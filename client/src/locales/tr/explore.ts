import type { explore as en } from "../en/explore";

export const explore: typeof en = {
  empty: {
    title: "Burada henüz bir şey yok",
    message: "Rehberin bu bölümü hazırlanıyor.",
    refresh: "Yeniden kontrol et",
  },
  filters: {
    resultCount_one: "{{count}} sonuç",
    resultCount_other: "{{count}} sonuç",
    showResults_one: "{{count}} sonucu göster",
    showResults_other: "{{count}} sonucu göster",
    clear: "Temizle",
    reset: "Filtreleri sıfırla",
    noMatches: "Eşleşen sonuç yok",
    noMatchesHint: "Bir iki filtreyi kaldırmayı deneyin.",
  },
  dine: {
    cuisine: "Mutfak",
    meal: "Öğün",
    type: "Tür",
    features: "Özellikler",
    dateAndGuests: "Tarih ve kişi",
    findTable: "Masa bul",
    time: "Yaklaşık saat",
    earliest: "En erken",
    showTimes: "Boş saatleri göster",
    loadingTimes: "Boş saatler yükleniyor",
    reserveSlot: "{{name}}, {{time}} için masa ayırt",
    otherDays: "Diğer günler",
    otherDaysAt: "Diğer günler: {{name}}",
    movedToTomorrow: "Bugün için masa kalmadı; yarının saatlerini gösteriyoruz.",
    timesFailed: "Boş saatler yüklenemedi",
    timesUnavailable: "Boş saatler şu an gösterilemiyor",
    timesOffline: "Çevrimdışısınız. Boş saatler bağlandığınızda görünecek.",
  },
};
