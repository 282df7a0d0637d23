import type { notifications as en } from "../en/notifications";

export const notifications: typeof en = {
  title: "Bildirimler",
  channel: "Rezervasyonlar ve hatırlatmalar",
  unread: "Okunmadı",
  unreadCount_one: "{{count}} okunmamış",
  unreadCount_other: "{{count}} okunmamış",
  allRead: "Hepsini okudunuz",
  markAllRead: "Tümünü okundu say",
  explore: "Etkinliklere göz at",
  empty: {
    title: "Henüz bildiriminiz yok",
    message: "Onaylar, değişiklikler ve mekânların yanıtları burada görünür.",
  },
  signedOut: {
    title: "Hiçbir şeyi kaçırmayın",
    message: "Giriş yapın; onayları, hatırlatmaları ve açılan yerleri size bildirelim.",
  },
  waitlist: {
    title: "Bekleme listesi",
    join: "Bana haber ver",
    leave: "Listeden çık",
    joined: "Yer açılırsa size haber vereceğiz",
    left: "Bekleme listesinden çıktınız",
    explanation:
      "Yer açılırsa bir kez haber veririz. Adınıza yer tutulmaz; haberi alınca hemen ayırtın.",
    emptyTitle: "Bekleme listeniz boş",
    emptyMessage: "Bir etkinlikte ya da restoranda yer kalmadıysa “Bana haber ver”e dokunun.",
  },
  permission: {
    granted: "Bu telefonda bildirimlere izin verildi.",
    requestableTitle: "Bildirimler henüz açık değil",
    requestable: "Hatırlatmaları ve güncellemeleri bu telefonda almak için izin verin.",
    allow: "Bildirimlere izin ver",
    blockedTitle: "Bildirimler kapalı",
    blocked: "Hatırlatma ve güncellemeler için telefon ayarlarından Meltem’in bildirimlerini açın.",
    openSettings: "Ayarları aç",
  },
  settings: {
    title: "Bildirim ayarları",
    offline: "Çevrimdışısınız. Yalnızca hatırlatmalar değiştirilebilir.",
    reminders: {
      title: "Hatırlatmalar",
      hint: "Onaylı rezervasyonlar için. İnternet olmadan da gelir.",
    },
    dayBefore: { title: "Bir gün önce", hint: "Türkiye saatiyle {{time}}" },
    hourBefore: { title: "Bir saat önce", hint: "Vaktinde yola çıkmanız için" },
    push: {
      title: "Güncellemeler",
      hint: "Kapalıyken de e-postanızda ve uygulamada görünür.",
    },
    bookingUpdates: { title: "Rezervasyon ve talepler", hint: "Onay, değişiklik ve yanıtlar" },
    availabilityAlerts: { title: "Bekleme listesi", hint: "Yer açıldığında" },
  },
  reminders: { dayBefore: "Yarın: {{title}}", hourBefore: "Az kaldı: {{title}}" },
  arrival: {
    room: "Giriş saati {{time}}",
    table: "Rezervasyon saati {{time}}",
    event: "Başlangıç {{time}}",
    package: "Başlangıç {{time}}",
    boat: "Kalkış {{time}}",
  },
  boarding: "Biniş {{boardingTime}}, kalkış {{time}}",
  calendar: {
    saved: "Takviminize eklendi",
    denied: "Eklemek için takvim izni gerekiyor.",
    failed: "Takviminizi açamadık.",
  },
};
