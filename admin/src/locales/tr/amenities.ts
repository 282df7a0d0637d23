import type { amenities as en } from "../en/amenities";

export const amenities: typeof en = {
  description: "Otopark, tuvalet, ATM ve uygulamanın haritasındaki diğer hizmetler.",
  add: "Olanak ekle",
  "new": "Yeni olanak",
  empty: {
    title: "Henüz olanak yok",
    description: "En çok sorulanlarla başlayın: otopark, tuvalet ve danışma.",
  },
  chooseKind: "Tür seçin",
  hours: "Saatler",
  note: "Ziyaretçiler için not",
  deleteWarning: "Uygulamanın haritasından ve hizmet listesinden kaldırılır.",
  kinds: {
    wifi: "Wi-Fi",
    parking: "Otopark",
    valet: "Vale",
    info: "Danışma",
    lostfound: "Kayıp eşya",
    atm: "ATM",
    ev: "Araç şarjı",
    prayer: "Mescit",
    babychange: "Bebek bakımı",
    stepfree: "Engelsiz erişim",
    pier: "İskele",
    toilets: "Tuvalet",
    firstaid: "İlk yardım",
  },
};
