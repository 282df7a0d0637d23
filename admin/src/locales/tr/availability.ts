import type { availability as en } from "../en/availability";

export const availability: typeof en = {
  date: "Tarih",
  today: "Bugün",
  previousDays_one: "Önceki gün",
  previousDays_other: "Önceki {{count}} gün",
  nextDays_one: "Sonraki gün",
  nextDays_other: "Sonraki {{count}} gün",
  weekdays: "Geçerli günler",
  closed: "Kapalı",
  occupancy: "{{bookedCount, number}} / {{capacity, number}}",
  viewBookings: "O günün rezervasyonları",
  openVenues: "Mekânlara git",
  notBookable: {
    title: "Rezervasyon alımı kapalı",
    description: "Mekânın “Rezervasyona açık” ayarı açılana kadar ziyaretçiler yer ayırtamaz.",
    action: "Mekânı düzenle",
  },
  moneyErrors: {
    invalid: "Tutarı lira olarak girin; örneğin 8500 veya 8.500,50.",
    ambiguous:
      "“{{text}}” binlik de ondalık da okunabilir. {{digits}} yazın veya kuruşu iki haneyle girin.",
    zero: "Fiyat 0’dan büyük olmalıdır.",
    tooLarge: "Bu tutar çok büyük. Hane sayısını kontrol edin.",
  },
};
