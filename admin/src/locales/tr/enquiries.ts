import type { enquiries as en } from "../en/enquiries";

export const enquiries: typeof en = {
  description: "Konutlarla ilgili sorular; e-postayla yanıtlanır.",
  status: "Durum",
  allResidences: "Tüm konutlar",
  back: "Listeye dön",
  page: "Sayfa {{pageNumber}} / {{pageCount}}",
  previousPage: "Önceki",
  nextPage: "Sonraki",
  answeredBy: "Yanıtlayan: {{name}}",
  noMatches: "Bu filtrelere uyan bilgi talebi yok.",
  statuses: {
    "new": "Yeni",
    answered: "Yanıtlandı",
  },
  empty: {
    title: "Henüz bilgi talebi yok",
    description: "Ziyaretçiler uygulamadan bir konut hakkında bilgi istediğinde burada görünür.",
  },
  unselected: {
    title: "Bir talep seçin",
    description: "Okumak ve yanıtlamak için listeden bir talep açın.",
  },
  reply: {
    label: "Yanıtınız",
    description:
      "Ziyaretçi uygulamayı {{language}} kullanıyor. Yanıtınız {{email}} adresine gider ve sonradan düzenlenemez.",
    submit: "Yanıtı gönder",
    success: "Yanıtınız gönderiliyor",
    conflict:
      "Bu talebe yukarıdaki yanıt verilmiş. Eklemek istedikleriniz için taslağınızı bir e-postaya kopyalayın.",
    discard: "Taslağı sil",
  },
};
