import type { today as en } from "../en/today";

export const today: typeof en = {
  updated: "{{date}} · Son güncelleme {{time}}",
  viewAll: "Tümü",
  showMore: "{{count}} kayıt daha göster",
  showFewer: "Daha az göster",
  setup: {
    title: "Kuruluma başlayın",
    description:
      "İlk mekânı eklediğinizde gelişler ve talepler burada görünür. En kolayı bu sırayla ilerlemek.",
    siteMap: {
      title: "Haritayı yükleyin",
      description: "Ardından her şeyi haritaya tıklayarak yerleştirebilirsiniz.",
    },
    destination: {
      title: "İletişim bilgilerini girin",
      description: "Danışmanın bilgileri ve ulaşım seçenekleri.",
    },
    amenities: {
      title: "Hizmetleri ekleyin",
      description: "Önce danışmayı ekleyin; gün önerileri oradan başlar.",
    },
    venues: {
      title: "İlk mekânı ekleyin",
      description: "Ardından otellerin odalarını, restoranların masalarını tanımlayın.",
    },
  },
  allotments: {
    title: "{{name}} için yeni geceler satışa açılmalı",
    description:
      "Ziyaretçiler bir yıl sonrasına kadar oda ayırtabilir. {{roomTypeNames, list}} için kontenjanı uzatın.",
    action: "Odalara git",
  },
  figures: {
    checkedIn: "Giriş yapanlar",
    guests_one: "({{count}} kişi)",
    guests_other: "({{count, number}} kişi)",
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
    emptyTitle: "Günün kalanında beklenen misafir yok",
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
    emptyDescription: "Doluluğu görmek için oda kontenjanı, servis planı veya seans ekleyin.",
    kinds: {
      room: "Odalar",
      table: "Masalar",
      event: "Etkinlikler",
      package: "Paketler",
      boat: "Tekneler",
    },
  },
};
