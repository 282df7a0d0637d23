import type { destination as en } from "../en/destination";

export const destination: typeof en = {
  description: "Ziyaretçiler için iletişim ve ulaşım bilgileri.",
  tabs: { contact: "İletişim", arrival: "Ulaşım", origins: "Başlangıç noktaları" },
  hasErrors: "Kontrol edilecek alanlar var",
  contact: {
    title: "Ad ve iletişim",
    description: "Danışmanın telefon numarasını ve e-posta adresini yazın.",
    address: "Adres",
  },
  entrance: { title: "Varış noktası", description: "Araçla yol tarifi burada biter." },
  arrival: {
    title: "Ulaşım seçenekleri",
    description: "Uygulamanın ulaşım sayfasında gösterilir.",
    add: "Ulaşım seçeneği ekle",
    kinds: {
      road: "Karayoluyla",
      sea: "Deniz yoluyla",
      parking: "Otopark",
      valet: "Vale",
      ev: "Araç şarjı",
    },
  },
  origins: {
    title: "Başlangıç noktaları",
    description:
      "Yol mesafesi bilinen yerleşimler ve havalimanları. Uygulama, ziyaretçinin yolunu en yakın noktaya göre tahmin eder.",
    add: "Başlangıç noktası ekle",
    edit: "Başlangıç noktasını düzenle",
    apply: "Tamam",
    distance: "Mesafe",
    duration: "Süre",
    kilometers: "{{value, number}} km",
    minutes: "{{minutes}} dk",
    hoursAndMinutes: "{{hours}} sa {{minutes}} dk",
    roadDistanceKm: "Karayolu mesafesi (km)",
    drivingMinutes: "Sürüş süresi (dakika)",
  },
};
