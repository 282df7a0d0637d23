import type { DemoAmenity } from "../demo-types.js";

export const ARRIVAL_AMENITIES: DemoAmenity[] = [
  {
    key: "mainCarPark",
    kind: "parking",
    title: { en: "Main car park", tr: "Ana otopark" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "420 spaces, with 18 accessible bays nearest the gate. The first two hours are free.",
      tr: "420 araçlık. Girişe en yakın 18 yer engelli ziyaretçilere ayrılmıştır. İlk iki saat ücretsiz.",
    },
  },
  {
    key: "beachCarPark",
    kind: "parking",
    title: { en: "Beach car park", tr: "Plaj otoparkı" },
    hours: { en: "Daily 07:00–02:30", tr: "Her gün 07:00–02:30" },
    note: {
      en: "90 spaces, closest to Pirate Cove and the courts. Usually full by noon at weekends.",
      tr: "90 araçlık; Korsan Koyu’na ve kortlara en yakın otopark. Hafta sonları genellikle öğlene kadar dolar.",
    },
  },
  {
    key: "valet",
    kind: "valet",
    title: { en: "Valet parking", tr: "Vale" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Leave your keys at the door of Meltem Palas. ₺400 a day, for all visitors.",
      tr: "Anahtarınızı Meltem Palas’ın kapısında teslim edin. Bütün ziyaretçilere açık, günlük ₺400.",
    },
  },
  {
    key: "evCharging",
    kind: "ev",
    title: { en: "EV charging", tr: "Elektrikli araç şarjı" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Eight 22 kW Type 2 points and two 120 kW CCS chargers. Pay by card.",
      tr: "Sekiz adet 22 kW Tip 2, iki adet 120 kW CCS ünitesi. Ödeme kartla.",
    },
  },
  {
    key: "ferryPier",
    kind: "pier",
    title: { en: "Ferry Pier ticket desk", tr: "Feribot İskelesi gişesi" },
    hours: { en: "Daily 08:00–22:00", tr: "Her gün 08:00–22:00" },
    note: {
      en: "Show your booking code and pay here before you board.",
      tr: "Binişten önce rezervasyon kodunuzu gösterip ödemenizi burada yapın.",
    },
  },
  {
    key: "guestBerths",
    kind: "pier",
    title: { en: "Visitor berths", tr: "Misafir tekne iskelesi" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "For boats up to 40 m, with water and power. Call on VHF channel 73 before entering.",
      tr: "40 metreye kadar tekneler için; su ve elektrik var. Girişten önce VHF 73. kanaldan çağrı yapın.",
    },
  },
  {
    key: "bazaarLift",
    kind: "stepfree",
    title: { en: "Bazaar lift", tr: "Çarşı asansörü" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Joins the Old Bazaar to the Upper Terrace. Takes a wheelchair and a buggy together.",
      tr: "Eski Çarşı’yı Üst Teras’a bağlar. Tekerlekli sandalye ve puset birlikte sığar.",
    },
  },
  {
    key: "gardenLift",
    kind: "stepfree",
    title: { en: "Garden lift", tr: "Bahçe asansörü" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "The shortest step-free way from the Gardens to Minik Atölye. Has Braille buttons and spoken announcements.",
      tr: "Bahçeler’den Minik Atölye’ye en kısa basamaksız yol. Braille tuşlu ve sesli anonslu.",
    },
  },
];
