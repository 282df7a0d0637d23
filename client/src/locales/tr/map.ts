import type { map as en } from "../en/map";

export const map: typeof en = {
  myLocation: "Konumum",
  showAll: "Marinanın tamamını göster",
  showOnMap: "Haritada göster: {{name}}",
  details: "Ayrıntılar",
  level: "{{level}}. kat",
  categories: {
    all: "Tümü",
    dine: "Yeme içme",
    shop: "Alışveriş",
    amenities: "Hizmetler",
    stay: "Konaklama",
    family: "Aile",
    events: "Aktiviteler",
    discover: "Tekneler",
    living: "Yaşam",
  },
  search: {
    title: "Haritada ara",
    placeholder: "Restoran, mağaza, tuvalet…",
    clear: "Aramayı temizle",
    emptyTitle: "Eşleşen sonuç yok",
    emptyMessage: "Başka bir ad ya da “kafe” gibi bir mekân türü deneyin.",
  },
  location: {
    locating: "Konumunuz bulunuyor…",
    denied: "Konum erişimi kapalı",
    imprecise: "Konumunuz yeterince kesin değil",
    unavailable: "Konumunuzu bulamadık",
    offSite: "Şu an marinada değilsiniz",
    hint: "Yine de haritaya göz atabilir, mekânlar arasında yol tarifi alabilirsiniz.",
    allow: "Konuma izin ver",
    openSettings: "Ayarları aç",
  },
  empty: { title: "Harita henüz hazır değil", message: "Mekânlar eklendikçe burada görünecek." },
};
