import type { photos as en } from "../en/photos";

export const photos: typeof en = {
  title: "Fotoğraflar",
  description:
    "İlk fotoğraf kapak olur. Sıralamak için fotoğrafları sürükleyin veya okları kullanın.",
  add: "Fotoğraf ekle",
  hint: "veya buraya bırakın. JPEG, PNG ya da WebP; her biri en fazla {{megabytes}} MB.",
  cover: "Kapak",
  photo: "{{number}}. fotoğraf",
  moveEarlier: "{{number}}. fotoğrafı öne al",
  moveLater: "{{number}}. fotoğrafı arkaya al",
  remove: "{{number}}. fotoğrafı kaldır",
  uploading: "{{name}} yükleniyor",
  progress: "%{{percent}} yüklendi",
  processing: "Fotoğraf hazırlanıyor…",
  failed: "{{name}} eklenemedi",
  dismiss: "Kapat",
  rejections: {
    tooLarge: "Dosya {{megabytes}} MB sınırını aşıyor. Daha küçük bir kopyasını seçin.",
    tooMany: "En fazla {{maxCount}} fotoğraf eklenebilir. Yenisi için birini kaldırın.",
    heic: "HEIC fotoğraflar kullanılamıyor. Önce JPEG olarak dışa aktarın.",
  },
};
