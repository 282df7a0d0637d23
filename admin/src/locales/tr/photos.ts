import type { photos as en } from "../en/photos";

export const photos: typeof en = {
  title: "Fotoğraflar",
  description:
    "İlk fotoğraf kapak olur. Sıralamak için fotoğrafları sürükleyin veya okları kullanın.",
  add: "Fotoğraf ekle",
  hint: "veya buraya bırakın. JPEG, PNG ya da WebP.",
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
    tooLarge:
      "Dosya {{megabytes}} MB sınırını aşıyor. JPEG olarak dışa aktarın veya daha küçük bir kopyasını seçin.",
    tooMany: "En fazla {{maxCount}} fotoğraf eklenebilir. Yenisi için birini kaldırın.",
    tooManyPixels: "Çözünürlüğü çok yüksek. En fazla 100 megapiksel olarak dışa aktarın.",
    heic: "Fotoğraf HEIC biçiminde olduğu için kullanılamıyor. Önce JPEG olarak dışa aktarın.",
    unreadable:
      "Dosya bozuk veya bir fotoğraf değil. JPEG, PNG ya da WebP olarak yeniden dışa aktarın.",
  },
};
