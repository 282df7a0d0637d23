import type { tables as en } from "../en/tables";

export const tables: typeof en = {
  title: "Masa ayırtın",
  changeTitle: "Rezervasyonu değiştirin",
  guests: "Kişi sayısı",
  maxGuests: "En fazla {{max}}",
  addGuest: "Kişi sayısını artır",
  removeGuest: "Kişi sayısını azalt",
  childrenHint: "Kişi sayısına dahildir",
  // Shorter than the catalogue's names, so that four fit on a small phone.
  mealTabs: { breakfast: "Kahvaltı", brunch: "Brunch", lunch: "Öğle", dinner: "Akşam" },
  pickTime: "Saat seçin",
  pickAnotherTime: "Başka bir saat seçin",
  summary: "{{meal}}, {{guests}} kişi",
  noSlots: {
    title_one: "{{count}} kişilik boş masa yok",
    title_other: "{{count}} kişilik boş masa yok",
    closedMeal: "{{meal}} için bu tarihte rezervasyon alınmıyor",
    nextDate: "İlk boş gün: {{date}}",
    findNextDate: "İlk boş günü bul",
    noLaterDate: "Sonraki günlerde de masa yok. Öğünü ya da kişi sayısını değiştirmeyi deneyin.",
  },
  noService: {
    title: "Burada masa rezervasyonu yok",
    message: "{{venue}}, uygulamadan masa rezervasyonu almıyor.",
    call: "Mekânı ara",
  },
};
