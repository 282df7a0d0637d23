import type { common as en } from "../en/common";

export const common: typeof en = {
  consoleName: "Personel paneli",
  actions: "İşlemler",
  all: "Tümü",
  back: "Geri",
  cancel: "Vazgeç",
  clear: "Temizle",
  close: "Kapat",
  email: "E-posta",
  loading: "Yükleniyor",
  nothingMatches: "Eşleşen sonuç yok",
  resetFilters: "Filtreleri sıfırla",
  retry: "Yeniden dene",
  save: "Kaydet",
  venue: "Mekân",
  allVenues: "Tüm mekânlar",
  chooseVenue: "Mekân seçin",
  language: "Dil",
  languages: {
    tr: "Türkçe",
    en: "İngilizce",
  },
  roles: {
    door: "Kapı görevlisi",
    manager: "Mekân sorumlusu",
    administrator: "Yönetici",
  },
  calendar: {
    previousMonth: "Önceki ay",
    nextMonth: "Sonraki ay",
    previousYear: "Önceki yıl",
    nextYear: "Sonraki yıl",
    previousDecade: "Önceki on yıl",
    nextDecade: "Sonraki on yıl",
  },
};
