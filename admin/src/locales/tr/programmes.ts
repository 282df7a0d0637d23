import type { programmes as en } from "../en/programmes";

export const programmes: typeof en = {
  description:
    "Uygulamanın takviminde etkinlikleri bir araya getiren fuarlar, festivaller ve sezonlar.",
  add: "Program ekle",
  "new": "Yeni program",
  empty: {
    title: "Henüz program yok",
    description:
      "Sanat fuarı, yelken yarışı veya sağlıklı yaşam haftası ekleyin; ardından etkinliklerini bağlayın.",
  },
  statuses: { upcoming: "Yakında", running: "Sürüyor", ended: "Sona erdi" },
  eventsHint: "Programa etkinlik eklemek için etkinliğin sayfasında bu programı seçin.",
  startDate: "İlk gün",
  endDate: "Son gün",
  dateOrder: "Son gün, ilk günden önce olamaz.",
  deleteWarning: "Etkinlikleri, bir programa bağlı olmadan uygulamada kalır.",
};
