import type { DemoEvent } from "../demo-types.js";
import { EVERY_DAY, MONDAY_TO_FRIDAY, THURSDAY, TUESDAY, WEEKEND } from "../schedules.js";

export const BOATS: DemoEvent[] = [
  {
    venueKey: "ferryPier",
    kind: "boat",
    title: { en: "Sea Taxi to Bodrum", tr: "Bodrum’a Deniz Taksi" },
    description: {
      en: "Skip the coast road and arrive beneath the castle in a mahogany launch. There are three steps down into the boat.",
      tr: "Sahil yolunun trafiğine girmeyin; maun bir sürat teknesiyle kalenin dibine yanaşın. Tekneye üç basamakla iniliyor.",
    },
    priceNote: {
      en: "₺1,200 per adult and ₺600 per child one way, paid at the venue before boarding",
      tr: "Yetişkin ₺1.200, çocuk ₺600 (tek yön); ödeme binişten önce iskelede yapılır",
    },
    items: [
      { en: "One suitcase each", tr: "Kişi başı bir valiz" },
      { en: "Chilled water", tr: "Soğuk su" },
    ],
    boat: { type: "transfer", boardingMinutes: 10, stepFreeBoarding: false },
    photoNames: ["sea-taxi", "marina-golden-hour", "rooftop-dining-night"],
    timetable: [{ weekdays: EVERY_DAY, times: ["09:00", "13:00", "19:00"] }],
    durationMinutes: 45,
    capacity: 8,
  },
  {
    venueKey: "ferryPier",
    kind: "boat",
    title: { en: "Shuttle Boat to Türkbükü", tr: "Türkbükü Dolmuş Teknesi" },
    description: {
      en: "An easy run along the north shore to the waterside houses of Türkbükü. The deck is level with the pier, with room for wheelchairs, buggies and bicycles.",
      tr: "Kuzey kıyısını izleyerek Türkbükü’nün yalılarına uzanan sakin bir yolculuk. Güverte iskeleyle aynı hizada; tekerlekli sandalye, puset ve bisiklete yer var.",
    },
    priceNote: {
      en: "₺350 per adult and ₺175 per child one way, paid at the venue before boarding",
      tr: "Yetişkin ₺350, çocuk ₺175 (tek yön); ödeme binişten önce iskelede yapılır",
    },
    items: [
      { en: "Luggage and bicycles", tr: "Bagaj ve bisiklet" },
      { en: "A glass of tea on deck", tr: "Güvertede bir bardak çay" },
    ],
    boat: { type: "transfer", boardingMinutes: 15, stepFreeBoarding: true },
    photoNames: ["residence-townhouses", "residence-apartments", "tea-garden"],
    timetable: [{ weekdays: EVERY_DAY, times: ["09:30", "18:00"] }],
    durationMinutes: 50,
    capacity: 40,
  },
  {
    venueKey: "ferryPier",
    kind: "boat",
    title: { en: "Glass-Bottom Boat", tr: "Cam Tabanlı Tekne Turu" },
    description: {
      en: "Drift over seagrass, shoals of bream and a scatter of old amphorae without getting wet. The boat stays in sheltered water, and you board by a ramp.",
      tr: "Deniz çayırlarını, karagöz sürülerini ve dipteki amforaları hiç ıslanmadan seyredin. Tekne korunaklı sulardan çıkmıyor; biniş rampayla.",
    },
    priceNote: {
      en: "₺500 per adult and ₺250 per child, paid at the venue before boarding",
      tr: "Yetişkin ₺500, çocuk ₺250; ödeme binişten önce iskelede yapılır",
    },
    items: [
      { en: "A guide who knows every fish", tr: "Her balığı tanıyan bir rehber" },
      { en: "A spotter’s card for children", tr: "Çocuklara balık gözlem kartı" },
      { en: "Life jackets in all sizes", tr: "Her bedende can yeleği" },
    ],
    boat: { type: "trip", boardingMinutes: 10, stepFreeBoarding: true },
    photoNames: ["glass-bottom-boat", "gulet-cove", "open-water-swim"],
    timetable: [
      { weekdays: MONDAY_TO_FRIDAY, times: ["11:00", "14:30", "16:00"] },
      { weekdays: WEEKEND, times: ["10:00", "11:30", "14:30", "16:00", "17:15"] },
    ],
    durationMinutes: 45,
    capacity: 28,
  },
  {
    venueKey: "guletQuay",
    kind: "boat",
    title: { en: "Three Coves by Gulet", tr: "Guletle Üç Koy Turu" },
    description: {
      en: "The Blue Voyage in a single day: three coves that no road reaches, a swim in each, and lunch at anchor. Boarding is by a narrow gangway.",
      tr: "Bir güne sığan mavi yolculuk: karadan yolu olmayan üç koy, her birinde yüzme molası ve demirde öğle yemeği. Biniş dar bir pasarelladan.",
    },
    priceNote: {
      en: "₺2,200 per adult and ₺1,100 per child, paid at the venue before boarding",
      tr: "Yetişkin ₺2.200, çocuk ₺1.100; ödeme binişten önce iskelede yapılır",
    },
    items: [
      { en: "Grilled fish, meze and fruit", tr: "Izgara balık, meze ve meyve" },
      { en: "Masks, snorkels and a canoe", tr: "Maske, şnorkel ve kano" },
      { en: "Afternoon tea", tr: "İkindi çayı" },
    ],
    boat: { type: "trip", boardingMinutes: 20, stepFreeBoarding: false },
    photoNames: ["gulet-cove", "seafood-table", "open-water-swim"],
    timetable: [{ weekdays: [TUESDAY, THURSDAY, ...WEEKEND], times: ["10:30"] }],
    durationMinutes: 330,
    capacity: 18,
    remainingCapacities: [5],
  },
  {
    venueKey: "guletQuay",
    kind: "boat",
    title: { en: "Golden Hour Sail", tr: "Akşamüstü Yelken Turu" },
    description: {
      en: "Once past the lighthouse, the engine stops and the sails go up. All you hear for the next hour is water and creaking wood. Boarding is by a narrow gangway.",
      tr: "Feneri geçince motor susar, yelkenler açılır. Bir saat boyunca yalnızca suyun ve ahşabın sesini duyarsınız. Biniş dar bir pasarelladan.",
    },
    priceNote: {
      en: "₺1,300 per adult and ₺650 per child, paid at the venue before boarding",
      tr: "Yetişkin ₺1.300, çocuk ₺650; ödeme binişten önce iskelede yapılır",
    },
    items: [
      { en: "A glass of wine or lemonade", tr: "Bir kadeh şarap ya da limonata" },
      { en: "Cheese and olives", tr: "Peynir ve zeytin tabağı" },
    ],
    boat: { type: "trip", boardingMinutes: 15, stepFreeBoarding: false },
    photoNames: ["marina-golden-hour", "cocktail-bar-sunset", "pier-restaurant-sunset"],
    timetable: [{ weekdays: EVERY_DAY, times: ["17:30"] }],
    durationMinutes: 90,
    capacity: 18,
  },
];
