import type { sessions as en } from "../en/sessions";

export const sessions: typeof en = {
  description: "Etkinliklerin, aile paketlerinin ve teknelerin tarih, saat ve kontenjanları.",
  noEvents: {
    description:
      "Seanslar bir etkinliğe, aile paketine veya tekneye bağlıdır. Önce birini ekleyin.",
    action: "Etkinliklere git",
  },
  empty: {
    title: "Planlanmış seans yok",
    description:
      "{{date}} tarihinden itibaren bir yıl içinde seans yok. Tek bir seans veya tüm sezonu ekleyin.",
  },
  event: "Etkinlik, paket veya tekne",
  from: "Şu tarihten itibaren",
  time: "Saat",
  booked: "Doluluk",
  startTime: "Başlangıç saati",
  duration: "Süre (dk)",
  capacity: "Kontenjan",
  statuses: {
    onSale: "Açık",
    soldOut: "Tükendi",
    inProgress: "Sürüyor",
    ended: "Sona erdi",
    cancelled: "İptal edildi",
  },
  moreActions: "Diğer işlemler: {{name}}",
  keep: "Vazgeç",
  pages: {
    range: "{{total, number}} seanstan {{first}}–{{last}} arası",
    previous: "Önceki sayfa",
    next: "Sonraki sayfa",
  },
  create: {
    action: "Seans ekle",
    title: "Seans ekle: {{name}}",
    recurrence: "Sıklık",
    single: "Tek tarih",
    repeating: "Tekrarlanan",
    firstDate: "İlk tarih",
    lastDate: "Son tarih",
    startTimes: "Başlangıç saatleri",
    addTime: "Saat ekle",
    submit_one: "{{count}} seans ekle",
    submit_other: "{{count, number}} seans ekle",
    success: "Takvime eklendi",
    skipped_one: "Geçmişte kalan veya zaten seansı olan {{count}} saat atlandı.",
    skipped_other: "Geçmişte kalan veya zaten seansı olan {{count}} saat atlandı.",
  },
  edit: {
    title: "Seansı düzenle",
    locked_one:
      "{{count}} misafir bu saate yer ayırttığı için yalnızca kontenjan değişebilir. Saati değiştirmek için seansı iptal edip yenisini ekleyin.",
    locked_other:
      "{{count}} misafir bu saate yer ayırttığı için yalnızca kontenjan değişebilir. Saati değiştirmek için seansı iptal edip yenisini ekleyin.",
  },
  cancel: {
    action: "Seansı iptal et",
    title: "Bu seans iptal edilsin mi?",
    noBookings: "Rezervasyonu yok. Seans uygulamadan kalkar ve yeniden açılamaz.",
    affected_one: "{{count}} rezervasyon ({{guests}}) iptal edilecek",
    affected_other: "{{count}} rezervasyon ({{guests}}) iptal edilecek",
    allNotified: "Herkese kendi dilinde bildirim gönderilir.",
    phoneGuests_one:
      "{{count}} rezervasyon için bildirim gönderilemiyor; numarayı not alıp misafiri arayın.",
    phoneGuests_other:
      "{{count}} rezervasyon için bildirim gönderilemiyor; numaraları not alıp misafirleri arayın.",
    list: "Etkilenen rezervasyonlar",
    guest: "Misafir",
    noName: "Ad yok",
    notification: "Bildirim",
    automatic: "Otomatik",
    manual: "Siz arayın",
    reason: "Gerekçe (isteğe bağlı)",
    success: "Seans iptal edildi",
  },
  delete: {
    title: "Bu seans silinsin mi?",
    success: "Seans silindi",
    refusedTitle: "Bu seans silinemiyor",
    cancelInstead: "Bunun yerine, kimlerin etkileneceğini gördükten sonra iptal edebilirsiniz.",
    reviewCancellation: "Etkilenenleri gör",
  },
};
