import type { today as en } from "../en/today";

export const today: typeof en = {
  updated: "{{date}} · Son güncelleme {{time}}",
  viewAll: "Tümü",
  showMore: "{{count}} kayıt daha göster",
  showFewer: "Daha az göster",
  allotments: {
    title: "{{name}} için yeni geceler satışa açılmalı",
    description:
      "Ziyaretçiler bir yıl sonrasına kadar oda ayırtabilir. {{roomTypeNames, list}} için kontenjanı uzatın.",
    action: "Odalar’a git",
  },
  figures: {
    checkedIn: "Giriş yapanlar",
    total: "/ {{total, number}}",
    pendingRooms: "Bekleyen odalar",
    changeRequests: "Değişiklik talepleri",
  },
  requests: {
    title: "Yanıt bekleyenler",
    description: "Oda ve değişiklik talepleri, en eskisi üstte",
    remaining: "Bunları yanıtladıkça {{count}} talep daha listelenecek.",
    emptyTitle: "Bekleyen talep yok",
    emptyDescription: "Yeni oda ve değişiklik talepleri geldikçe burada görünür.",
  },
  arrivals: {
    title: "Gelişler",
    description: "Bugün sıradaki misafirler",
    emptyTitle: "Bugün beklenen başka misafir yok",
    emptyDescription: "Bugün için yeni rezervasyonlar geldikçe burada görünür.",
  },
  enquiries: {
    title: "Yeni bilgi talepleri",
    empty: "Yanıt bekleyen bilgi talebi yok.",
  },
  occupancy: {
    title: "Doluluk",
    description: "Önümüzdeki iki hafta",
    percentage: "%{{value}}",
    rooms: "{{date}}: {{bookedCount, number}} / {{capacity, number}} oda dolu",
    seats: "{{date}}: {{bookedCount, number}} / {{capacity, number}} yer dolu",
    closed: "{{date}}: rezervasyona kapalı",
    emptyTitle: "Rezervasyona açık yer yok",
    emptyDescription: "Doluluğu görmek için oda kontenjanı, masa programı veya seans ekleyin.",
    kinds: {
      room: "Odalar",
      table: "Masalar",
      event: "Etkinlikler",
      package: "Paketler",
      boat: "Tekneler",
    },
  },
};
