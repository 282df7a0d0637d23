import type { DemoEvent } from "../demo-types.js";
import { EVERY_DAY, FRIDAY, MONDAY, THURSDAY, WEDNESDAY, WEEKEND } from "../schedules.js";

export const FAMILY_PACKAGES: DemoEvent[] = [
  {
    venueKey: "splashGarden",
    kind: "package",
    title: { en: "Picnic and Splash", tr: "Piknik ve Su Keyfi" },
    description: {
      en: "Your blanket is already spread under an olive tree, with a full hamper and a play tent. After lunch the fountains are a few barefoot steps away.",
      tr: "Örtünüz zeytin ağacının altına serilmiş, sepet dolu, oyun çadırı kurulu. Yemekten sonra fıskiyeler yalın ayak iki adım ötede.",
    },
    priceNote: {
      en: "₺750 per adult and ₺450 per child, paid at the venue",
      tr: "Yetişkin ₺750, çocuk ₺450; ödeme mekânda yapılır",
    },
    items: [
      { en: "A hamper from Bostan, with lemonade", tr: "Bostan’dan piknik sepeti ve limonata" },
      { en: "Blanket, cushions and play tent", tr: "Örtü, minderler ve oyun çadırı" },
      { en: "Entry to the Splash Garden", tr: "Su Bahçesi’ne giriş" },
    ],
    ageMin: 2,
    ageMax: 10,
    photoNames: ["family-picnic", "splash-garden", "garden-salad-bowls"],
    timetable: [{ weekdays: EVERY_DAY, times: ["12:00"] }],
    durationMinutes: 150,
    capacity: 24,
  },
  {
    venueKey: "minikAtolye",
    kind: "package",
    title: { en: "Family Pizza Kitchen", tr: "Ailece Pizza Günü" },
    description: {
      en: "Forno Blu’s pizzaiolo takes over the studio kitchen and shows everyone how to stretch dough. Then you sit down together and eat the evidence.",
      tr: "Forno Blu’nun ustası atölyenin mutfağına geçip hamur açmanın püf noktalarını gösteriyor. Sonra herkes sofraya oturup kendi pizzasını yiyor.",
    },
    priceNote: {
      en: "₺800 per adult and ₺550 per child, paid at the venue",
      tr: "Yetişkin ₺800, çocuk ₺550; ödeme mekânda yapılır",
    },
    items: [
      { en: "A pizza each, with any toppings", tr: "Herkese dilediği malzemeyle bir pizza" },
      { en: "Salad and soft drinks", tr: "Salata ve içecekler" },
      { en: "A floury family photograph", tr: "Unlu bir aile fotoğrafı" },
    ],
    ageMin: 4,
    ageMax: 12,
    photoNames: ["wood-fired-pizza", "fresh-pasta", "kids-baking-workshop"],
    timetable: [
      { weekdays: [WEDNESDAY, FRIDAY], times: ["16:30"] },
      { weekdays: WEEKEND, times: ["12:30"] },
    ],
    durationMinutes: 80,
    capacity: 16,
    remainingCapacities: [4],
  },
  {
    venueKey: "pirateCove",
    kind: "package",
    title: { en: "Treasure Hunt and Ice Cream", tr: "Hazine Avı ve Dondurma" },
    description: {
      en: "Follow the captain’s map from the galleon through the bazaar, solving seven riddles on a step-free trail. The gold coins in the chest can be spent at Sakız Dondurma.",
      tr: "Kaptanın haritasıyla kalyondan çarşıya, basamaksız bir rotada yedi bilmece çözün. Sandıktan çıkan altınlar Sakız Dondurma’da geçiyor.",
    },
    priceNote: {
      en: "₺250 per adult and ₺350 per child, paid at the venue",
      tr: "Yetişkin ₺250, çocuk ₺350; ödeme mekânda yapılır",
    },
    items: [
      { en: "Map, compass and a pirate guide", tr: "Harita, pusula ve korsan rehber" },
      { en: "Two scoops each", tr: "Herkese iki top dondurma" },
      { en: "A small prize for every child", tr: "Her çocuğa küçük bir ödül" },
    ],
    ageMin: 5,
    ageMax: 10,
    photoNames: ["gelato-kiosk", "pirate-playground", "village-market"],
    timetable: [
      { weekdays: [MONDAY, THURSDAY], times: ["15:00"] },
      { weekdays: WEEKEND, times: ["11:00", "16:00"] },
    ],
    durationMinutes: 90,
    capacity: 20,
  },
];
