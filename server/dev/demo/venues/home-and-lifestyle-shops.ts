import type { DemoVenue } from "../demo-types.js";
import { NEW_YEARS_DAY, REPUBLIC_DAY } from "../holidays.js";
import {
  createHours,
  EVERY_DAY,
  FRIDAY_AND_SATURDAY,
  MONDAY_TO_FRIDAY,
  SATURDAY,
  SUNDAY_TO_THURSDAY,
} from "../schedules.js";

export const HOME_AND_LIFESTYLE_SHOPS: DemoVenue[] = [
  {
    key: "sir",
    type: "shop",
    name: { en: "Sır Seramik", tr: "Sır Seramik" },
    description: {
      en: "Tulip plates, jugs and tiles in İznik blue and coral red, fired in the kiln behind the shop. Everything is packed to survive a flight.",
      tr: "İznik mavisi ve mercan kırmızısıyla laleli tabaklar, sürahiler, karolar. Hepsi dükkânın arkasındaki fırından çıkıyor, uçak yolculuğuna dayanacak gibi paketleniyor.",
    },
    news: {
      en: "A new batch of ceramic pomegranates is just out of the kiln.",
      tr: "Bereket narlarının yenileri fırından çıktı.",
    },
    category: ["home"],
    features: ["stepFree"],
    priceLevel: 2,
    photoNames: ["ceramics-shop", "kids-pottery-workshop", "turkish-coffee"],
    openingHours: createHours(EVERY_DAY, ["10:00", "20:00"]),
  },
  {
    key: "ilmek",
    type: "shop",
    name: { en: "İlmek", tr: "İlmek" },
    description: {
      en: "Milas carpets and Anatolian kilims, dyed with madder and walnut and piled to the ceiling. Tea is poured whether or not you buy.",
      tr: "Kök boyalı Milas halıları ve Anadolu kilimleri tavana kadar dizili. Alsanız da almasanız da çayınız gelir.",
    },
    news: {
      en: "Cushions made from antique kilim fragments are now in, no two alike.",
      tr: "Eski kilim parçalarından dikilen yastıklar geldi; hiçbiri ötekine benzemiyor.",
    },
    category: ["home"],
    features: ["stepFree", "petFriendly"],
    priceLevel: 3,
    photoNames: ["kilim-shop", "turkish-coffee", "loft-studio"],
    openingHours: createHours(EVERY_DAY, ["10:00", "19:30"]),
  },
  {
    key: "liman",
    type: "shop",
    name: { en: "Liman Kitabevi", tr: "Liman Kitabevi" },
    description: {
      en: "Novels in four languages, sea charts and a whole shelf of the Fisherman of Halicarnassus. It stays open late, and the cat is called Mavi.",
      tr: "Dört dilde roman, deniz haritaları ve boydan boya bir Halikarnas Balıkçısı rafı. Geç saate kadar açık; kedinin adı Mavi.",
    },
    news: {
      en: "Story time is on Sundays at 11:00, in Turkish and English. Just turn up.",
      tr: "Pazarları 11:00’de Türkçe ve İngilizce masal saati var. Kayıt gerekmiyor.",
    },
    category: ["lifestyle"],
    features: ["stepFree", "petFriendly", "childFriendly"],
    priceLevel: 2,
    featured: true,
    photoNames: ["bookshop", "espresso-bar", "marina-golden-hour"],
    openingHours: [
      ...createHours(SUNDAY_TO_THURSDAY, ["10:00", "23:00"]),
      ...createHours(FRIDAY_AND_SATURDAY, ["10:00", "00:30"]),
    ],
  },
  {
    key: "halat",
    type: "shop",
    name: { en: "Halat", tr: "Halat" },
    description: {
      en: "A working chandlery, with rope by the metre, brass lamps and oilskins. Those without a boat leave with a striped jumper.",
      tr: "Metreyle halat, pirinç fener, yağmurluk: teknenin her eksiği burada. Teknesi olmayan da çizgili bir kazak almadan çıkmıyor.",
    },
    news: {
      en: "Racing in the regatta? We will check your life jackets for nothing.",
      tr: "Yarışa hazırlanan ekiplerin can yeleklerini ücretsiz kontrol ediyoruz.",
    },
    category: ["lifestyle"],
    features: ["stepFree", "petFriendly", "seaView"],
    priceLevel: 2,
    photoNames: ["chandlery", "regatta", "kids-sailing-school"],
    openingHours: [
      ...createHours(MONDAY_TO_FRIDAY, ["08:00", "18:30"]),
      ...createHours([SATURDAY], ["08:00", "14:00"]),
    ],
    holidayHours: [
      { holiday: NEW_YEARS_DAY, periods: [] },
      { holiday: REPUBLIC_DAY, periods: [] },
    ],
  },
  {
    key: "mimoza",
    type: "shop",
    name: { en: "Mimoza", tr: "Mimoza" },
    description: {
      en: "Buckets of whatever is in flower on the peninsula, spilling across the pavement. Bouquets are delivered to any room, table or berth in the marina.",
      tr: "Yarımadada o hafta ne açtıysa kova kova kaldırıma taşar. Buketinizi marinadaki her odaya, masaya ya da tekneye götürüyoruz.",
    },
    news: {
      en: "Order by 16:00 and your flowers will be on the dinner table before you are.",
      tr: "16:00’ya kadar sipariş verin, çiçeğiniz akşam masaya sizden önce gelsin.",
    },
    category: ["home", "lifestyle"],
    features: ["stepFree", "petFriendly"],
    priceLevel: 2,
    photoNames: ["florist", "tea-garden", "village-market"],
    openingHours: createHours(EVERY_DAY, ["08:30", "19:00"]),
  },
];
