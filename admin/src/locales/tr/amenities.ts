import type { amenities as en } from "../en/amenities";

export const amenities: typeof en = {
  description: "Otopark, tuvalet, ATM ve uygulamanın haritasındaki diğer hizmetler.",
  add: "Hizmet ekle",
  "new": "Yeni hizmet",
  empty: {
    title: "Henüz hizmet yok",
    description: "En çok sorulanlarla başlayın: otopark, tuvalet ve danışma.",
  },
  chooseKind: "Tür seçin",
  hours: "Saatler",
  note: "Ziyaretçiler için not",
  deleteWarning: "Uygulamanın haritasından ve hizmet listesinden kaldırılır.",
};
