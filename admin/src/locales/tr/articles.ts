import type { articles as en } from "../en/articles";

export const articles: typeof en = {
  description: "Uygulamanın Çevre bölümünde gösterilen gezi rehberi.",
  add: "Yazı ekle",
  "new": "Yeni yazı",
  empty: {
    title: "Henüz yazı yok",
    description: "Ziyaretçilere yakındaki bir pazarı, koyu veya yürüyüş rotasını anlatın.",
  },
  summary: "Özet",
  body: "Metin ({{language}})",
  markdownHint: "Markdown biçiminde. Paragraflar arasında bir satır boşluk bırakın.",
  preview: "Önizleme",
  emptyPreview: "Yazdıkça biçimlendirilmiş metin burada görünür.",
  externalImage: "Uygulama burada şu adresteki görseli gösterir: {{url}}",
  formats: {
    heading: "Ara başlık",
    bold: "Kalın",
    italic: "İtalik",
    list: "Liste",
    link: "Bağlantı",
  },
  locationHint:
    "İsteğe bağlı. Haritanın dışındaki bir yer için koordinatları bir harita uygulamasından yapıştırın.",
  removeLocation: "Konumu kaldır",
  deleteWarning: "Yazı, iki dilde de rehberden kaldırılır.",
};
