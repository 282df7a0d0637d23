import type { DemoEvent } from "../demo-types.js";
import { FRIDAY, MONDAY_TO_FRIDAY, THURSDAY, TUESDAY, WEDNESDAY, WEEKEND } from "../schedules.js";

/** Timed with the boats, so that a workshop, lunch, play and a trip fit into any day. */
export const KIDS_EVENTS: DemoEvent[] = [
  {
    venueKey: "minikAtolye",
    kind: "event",
    category: "kids",
    title: { en: "Paint a Clay Fish", tr: "Kilden Balık Boyama" },
    description: {
      en: "Every child picks a clay fish and gives it stripes, spots or scales. It dries while you have lunch and goes home on its own little stand.",
      tr: "Her çocuk kilden bir balık seçiyor; çizgili mi olur, benekli mi, pullu mu, kendi bilir. Siz yemekteyken kuruyan balık, minik ayaklığıyla eve gidiyor.",
    },
    priceNote: {
      en: "₺450 per child, paid at the venue",
      tr: "Çocuk başına ₺450, ödeme mekânda yapılır",
    },
    items: [
      { en: "Clay fish, paints and brushes", tr: "Kil balık, boya ve fırçalar" },
      { en: "An apron to borrow", tr: "Atölye önlüğü" },
      { en: "A box to carry it home", tr: "Eve götürmek için kutu" },
    ],
    ageMin: 4,
    ageMax: 9,
    photoNames: ["kids-pottery-workshop", "ceramics-shop", "glass-bottom-boat"],
    timetable: [
      { weekdays: MONDAY_TO_FRIDAY, times: ["10:30", "13:30"] },
      { weekdays: WEEKEND, times: ["10:00", "11:15", "14:00"] },
    ],
    durationMinutes: 60,
    capacity: 12,
    remainingCapacities: [3],
  },
  {
    venueKey: "minikAtolye",
    kind: "event",
    category: "kids",
    title: { en: "Little Bakers: Seaside Biscuits", tr: "Minik Pastacılar: Deniz Kurabiyeleri" },
    description: {
      en: "Roll, cut and ice a trayful of starfish, shells and sailing boats with a chef from Badem Pastanesi. The dough contains wheat, egg, milk and almonds.",
      tr: "Badem Pastanesi’nin şefiyle hamur açıp bir tepsi denizyıldızı, deniz kabuğu ve yelkenli süslüyoruz. Hamurda buğday, yumurta, süt ve badem var.",
    },
    priceNote: {
      en: "₺500 per child, paid at the venue",
      tr: "Çocuk başına ₺500, ödeme mekânda yapılır",
    },
    items: [
      { en: "All ingredients", tr: "Bütün malzemeler" },
      { en: "A chef’s hat", tr: "Aşçı şapkası" },
      { en: "A tin of their own biscuits", tr: "Kendi yaptığı bir kutu kurabiye" },
    ],
    ageMin: 4,
    ageMax: 10,
    photoNames: ["kids-baking-workshop", "patisserie-counter", "gelato-kiosk"],
    timetable: [
      { weekdays: [TUESDAY, THURSDAY], times: ["15:30"] },
      { weekdays: WEEKEND, times: ["10:30", "15:30"] },
    ],
    durationMinutes: 75,
    capacity: 10,
  },
  {
    venueKey: "sailingSchool",
    kind: "event",
    category: "kids",
    title: { en: "Build and Fly a Kite", tr: "Uçurtmanı Yap, Uçur" },
    description: {
      en: "Three sticks, bright paper and a very long tail make a proper six-sided Turkish kite. The last twenty minutes are spent outside, flying it.",
      tr: "Üç çıta, renkli kâğıt ve upuzun bir kuyrukla bildiğimiz altıgen uçurtmayı yapıyoruz. Son yirmi dakikada dışarı çıkıp rüzgâra bırakıyoruz.",
    },
    priceNote: {
      en: "₺400 per child, paid at the venue",
      tr: "Çocuk başına ₺400, ödeme mekânda yapılır",
    },
    items: [
      { en: "Sticks, paper and 50 m of line", tr: "Çıta, kâğıt ve 50 m ip" },
      { en: "The kite to keep", tr: "Uçurtma çocuğunuzda kalır" },
    ],
    ageMin: 4,
    ageMax: 12,
    photoNames: ["kite-workshop", "kids-sailing-school", "hilltop-windmills"],
    timetable: [
      { weekdays: [WEDNESDAY, FRIDAY], times: ["11:00"] },
      { weekdays: WEEKEND, times: ["10:30", "15:00"] },
    ],
    durationMinutes: 75,
    capacity: 14,
  },
  {
    venueKey: "sailingSchool",
    kind: "event",
    category: "kids",
    title: { en: "First Time at the Helm", tr: "İlk Yelken Dersim" },
    description: {
      en: "After a short lesson ashore, each child sails an Optimist inside the breakwater with the coach’s boat alongside. Children must be able to swim 25 metres.",
      tr: "Karada kısa bir dersin ardından her çocuk mendireğin içinde kendi optimistini kullanıyor; antrenör botu hep yanında. 25 metre yüzebilmek şart.",
    },
    priceNote: {
      en: "₺1,100 per child, paid at the venue",
      tr: "Çocuk başına ₺1.100, ödeme mekânda yapılır",
    },
    items: [
      { en: "Dinghy, life jacket and wetsuit", tr: "Tekne, can yeleği ve yelken kıyafeti" },
      { en: "A first-sail certificate", tr: "İlk seyir sertifikası" },
    ],
    ageMin: 7,
    ageMax: 14,
    photoNames: ["kids-sailing-school", "regatta", "chandlery"],
    timetable: [
      { weekdays: [TUESDAY, THURSDAY], times: ["14:00"] },
      { weekdays: WEEKEND, times: ["09:30", "13:00"] },
    ],
    durationMinutes: 120,
    capacity: 6,
    remainingCapacities: [1],
  },
  {
    venueKey: "pirateCove",
    kind: "event",
    category: "kids",
    title: { en: "Play at Pirate Cove", tr: "Korsan Koyu’nda Oyun Saati" },
    description: {
      en: "An hour aboard the galleon, with a play leader as captain. Numbers are limited, so there is never a queue for the slide. An adult stays with each crew, free of charge.",
      tr: "Oyun lideri kaptan, çocuklar tayfa: kalyonda dolu dolu bir saat. Kontenjan sınırlı olduğundan kaydırakta sıra beklenmiyor. Eşlik eden yetişkin ücretsiz.",
    },
    priceNote: {
      en: "₺200 per child, paid at the venue",
      tr: "Çocuk başına ₺200, ödeme mekânda yapılır",
    },
    items: [
      { en: "A pirate bandana", tr: "Korsan bandanası" },
      { en: "Buckets and spades", tr: "Kova ve kürek" },
    ],
    ageMin: 3,
    ageMax: 10,
    photoNames: ["pirate-playground", "kite-workshop", "family-picnic"],
    timetable: [
      { weekdays: MONDAY_TO_FRIDAY, times: ["10:00", "14:00", "15:30", "17:00"] },
      { weekdays: WEEKEND, times: ["10:00", "11:30", "13:00", "14:15", "15:30", "17:00"] },
    ],
    durationMinutes: 60,
    capacity: 24,
  },
  {
    venueKey: "splashGarden",
    kind: "event",
    category: "kids",
    title: { en: "Splash Time", tr: "Su Bahçesi’nde Oyun Saati" },
    description: {
      en: "Forty-five minutes of running through fountains and waiting for the big bucket to tip. Bring swimwear; accompanying adults come in free.",
      tr: "Fıskiyelerin arasında koşturup koca kovanın devrilmesini beklemekle geçen kırk beş dakika. Mayoyu unutmayın; eşlik eden yetişkinler ücretsiz.",
    },
    priceNote: {
      en: "₺180 per child, paid at the venue",
      tr: "Çocuk başına ₺180, ödeme mekânda yapılır",
    },
    items: [
      { en: "Towel and locker", tr: "Havlu ve dolap" },
      { en: "Swim nappies if needed", tr: "Gerekirse mayo bez" },
    ],
    ageMin: 2,
    ageMax: 10,
    photoNames: ["splash-garden", "gelato-kiosk", "family-picnic"],
    timetable: [
      { weekdays: MONDAY_TO_FRIDAY, times: ["11:00", "14:30", "16:30"] },
      { weekdays: WEEKEND, times: ["11:00", "12:30", "14:00", "15:00", "16:30"] },
    ],
    durationMinutes: 45,
    capacity: 30,
  },
];
