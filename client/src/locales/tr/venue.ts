import type { venue as en } from "../en/venue";

export const venue: typeof en = {
  status: {
    open: "Şu an açık",
    closesSoon: "Kapanmak üzere",
    opensAt: "Açılış {{time}}",
    closed: "Kapalı",
    until: "kapanış {{time}}",
    allDay: "24 saat açık",
    closedNow: "şu an kapalı",
    opensTomorrow: "açılış yarın {{time}}",
    opensOn: "açılış {{date}} {{time}}",
  },
  priceLevel: "Fiyat düzeyi 4 üzerinden {{level}}",
  save: "Kaydet: {{name}}",
  unsave: "Kaydedilenlerden çıkar: {{name}}",
  share: "Paylaş",
  shareFailed: "Paylaşılamadı. Lütfen tekrar deneyin.",
};
