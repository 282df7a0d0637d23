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
};
