import type { home as en } from "../en/home";

export const home: typeof en = {
  greetings: { morning: "Günaydın", afternoon: "İyi günler", evening: "İyi akşamlar" },
  shortcuts: { stay: "Oda ayırt", dine: "Masa bul", events: "Etkinlikler", family: "Aile" },
  nextBooking: "Sıradaki rezervasyonunuz",
  showQrCode: "QR kodu göster",
  planTitle: "Gününüzü planlayın",
  planMessage: "Atölye, yemek, tekne: planı bizden",
  currentProgramme: "Bu sezon",
  nextProgramme: "Yakında",
  thisWeek: "Bu hafta",
  featured: "Öne çıkan mekânlar",
  seeAllOf: "Tümünü gör: {{title}}",
  yourVisit: "Ziyaretiniz",
  gettingHereHint: "Karadan ya da denizden",
  admissionHint: "Bilet gerekmez",
  petsHint: "Patili dostunuzla gelin",
};
