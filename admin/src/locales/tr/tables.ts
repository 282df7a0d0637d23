import type { tables as en } from "../en/tables";

export const tables: typeof en = {
  description: "Masa ayırtılabilen saatler ve aynı anda gelebilecek misafir sayısı.",
  noVenue: {
    title: "Henüz restoran yok",
    description:
      "Masalar bir restorana bağlıdır. Önce Mekânlar’dan bir restoran ekleyin veya arşivden çıkarın.",
  },
  empty: {
    title: "Henüz servis planı yok",
    description: "Öğünleri ve günleri seçin; ziyaretçiler hemen masa ayırtabilsin.",
  },
  saved: "Servis planı kaydedildi",
  outside: {
    title_one: "{{count}} rezervasyon servis planının dışında: {{date}}",
    title_other: "{{count}} rezervasyon servis planının dışında; ilki {{date}}",
    description:
      "Bir saati kapatmak rezervasyonları iptal etmez. Ağırlayamayacaklarınızı taşıyın veya iptal edin.",
  },
  hours: {
    firstTime: "İlk geliş",
    lastTime: "Son geliş",
    intervalMinutes: "Dilim aralığı (dk)",
    capacity: "Dilim başına misafir",
    durationMinutes: "Masa süresi (dk)",
    range: "{{firstTime}}–{{lastTime}}",
    pacing: "{{capacity}} kişi / {{intervalMinutes}} dk",
    order:
      "İlk gelişten önce olamaz. Yalnızca akşam yemeği gece yarısını geçebilir (en geç 05:59).",
  },
  setup: {
    title: "Servis planı oluştur",
    meals: "Öğünler",
    mealsHint: "Her öğünün ve günün saatlerini sonradan değiştirebilirsiniz.",
    capacityHint: "Her saat diliminde gelebilecek misafir sayısı. Dilimler yarım saatte birdir.",
    submit: "Rezervasyona aç",
  },
  weekly: {
    title: "Haftalık plan",
    description: "Geliş saatleri ve dilim başına misafir.",
    addMeal: "{{meal}} ekle",
    editTitle: "{{meal}}: haftalık plan",
    firstGroup: "Saatler",
    otherGroup: "Farklı saatler {{index}}",
    addGroup: "Başka günler için saat ekle",
    closedOn: "Kapalı günler: {{weekdays, list}}.",
    removed: "Kaydederseniz bu öğün haftalık plandan çıkar. Mevcut rezervasyonlar korunur.",
  },
  day: {
    title: "Saatlere göre misafirler",
    date: "Gösterilen tarih",
    edit: "Bu günü düzenle",
    booked_one: "{{count}} rezervasyonlu misafir",
    booked_other: "{{count}} rezervasyonlu misafir",
    closedSlot: "Kapalı, {{bookedCount}}\u00a0misafir",
    empty: {
      title: "Bu tarihte açık saat yok",
      description: "Restoran kapalı veya tarih önümüzdeki 90 günün dışında.",
    },
  },
  exceptions: {
    title: "Özel günler",
    description: "Haftalık planın yerine geçer.",
    empty:
      "Yaklaşan özel gün yok. Tatil veya davet için bir günü kapatabilir ya da saatlerini değiştirebilirsiniz.",
    add: "Özel gün ekle",
    editTitle: "Günü düzenle veya kapat",
    closeDay: "Tüm günü kapat",
    closedAllDay: "Tüm gün kapalı",
    usually: "Normalde {{firstTime}}–{{lastTime}}",
    usuallyClosed: "Normalde kapalı",
    modes: { weekly: "Normal", custom: "Özel", closed: "Kapalı" },
    booked_one:
      "{{count}} misafirin rezervasyonu var. Rezervasyonlar sayfasından taşımadığınız veya iptal etmediğiniz sürece geçerli kalır.",
    booked_other:
      "{{count}} misafirin rezervasyonu var. Rezervasyonlar sayfasından taşımadığınız veya iptal etmediğiniz sürece geçerli kalır.",
    remove: {
      title: "Bu özel gün kaldırılsın mı?",
      description: "{{date}} için yeniden haftalık plan geçerli olur.",
      confirm: "Kaldır",
    },
  },
};
