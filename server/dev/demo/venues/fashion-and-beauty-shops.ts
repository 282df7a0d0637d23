import type { DemoVenue } from "../demo-types.js";
import { MARINA_DAY, NEW_YEARS_DAY, REPUBLIC_DAY } from "../holidays.js";
import {
  createHours,
  createPeriod,
  EVERY_DAY,
  listWeekdaysExcept,
  MONDAY,
  SUNDAY,
} from "../schedules.js";

export const FASHION_AND_BEAUTY_SHOPS: DemoVenue[] = [
  {
    key: "begonvil",
    type: "shop",
    name: { en: "Begonvil", tr: "Begonvil" },
    description: {
      en: "Cotton dresses, kaftans and straw hats by young Turkish designers, behind the blue door under the bougainvillea.",
      tr: "Begonvilin altındaki mavi kapının ardında genç yerli tasarımcılardan pamuklu elbiseler, kaftanlar ve hasır şapkalar.",
    },
    news: {
      en: "A small collection in Şile cloth has arrived, with twenty of each piece.",
      tr: "Şile bezi koleksiyonumuz geldi. Her modelden yalnızca yirmi adet var.",
    },
    category: ["fashion"],
    features: ["stepFree", "petFriendly"],
    priceLevel: 3,
    photoNames: ["boutique-storefront", "swimwear-shop", "sandal-workshop"],
    openingHours: createHours(EVERY_DAY, ["10:00", "22:00"]),
    holidayHours: [{ holiday: NEW_YEARS_DAY, periods: [] }],
  },
  {
    key: "keten",
    type: "shop",
    name: { en: "Keten", tr: "Keten" },
    description: {
      en: "Linen shirts in twenty colours and unlined jackets for warm evenings. The tailor upstairs makes alterations the same day.",
      tr: "Yirmi renk keten gömlek, ılık akşamlar için astarsız ceketler. Paça ve kol tadilatını terzimiz aynı gün teslim eder.",
    },
    news: {
      en: "Have your initials embroidered on any shirt this month, free of charge.",
      tr: "Bu ay aldığınız gömleğe adınızın baş harflerini ücretsiz işliyoruz.",
    },
    category: ["fashion"],
    features: ["stepFree"],
    priceLevel: 3,
    photoNames: ["menswear-linen", "sandal-workshop", "boutique-storefront"],
    openingHours: [
      ...createHours(listWeekdaysExcept(SUNDAY), ["10:00", "21:00"]),
      ...createHours([SUNDAY], ["12:00", "19:00"]),
    ],
    holidayHours: [{ holiday: NEW_YEARS_DAY, periods: [] }],
  },
  {
    key: "dalga",
    type: "shop",
    name: { en: "Dalga", tr: "Dalga" },
    description: {
      en: "Swimwear for the whole family, quick-drying peştemal towels and everything else that you left at home, right behind the beach.",
      tr: "Plajın hemen arkasında bütün aileye mayo, çabuk kuruyan peştemal ve evde unuttuğunuz ne varsa.",
    },
    news: {
      en: "Children’s sun-protective tops are back in every size.",
      tr: "UV korumalı çocuk tişörtlerinin bütün bedenleri yeniden rafta.",
    },
    category: ["fashion"],
    features: ["stepFree", "petFriendly", "childFriendly", "seaView"],
    priceLevel: 2,
    photoNames: ["swimwear-shop", "beach-bar", "open-water-swim"],
    openingHours: createHours(EVERY_DAY, ["09:00", "20:00"]),
  },
  {
    key: "sandalci",
    type: "shop",
    name: { en: "Sandaletçi Nuri", tr: "Sandaletçi Nuri" },
    description: {
      en: "Nuri draws round your foot, as his father did, and cuts a pair of Bodrum sandals to fit. They are ready in two days and last for twenty summers.",
      tr: "Nuri Usta, babasından gördüğü gibi ayağınızın kalıbını çizer, Bodrum sandaletini ona göre keser. İki günde hazır olur, yirmi yaz giyilir.",
    },
    news: {
      en: "Bring in an old pair of ours and we will resole them while you have a tea.",
      tr: "Bizden aldığınız eski sandaleti getirin; siz çayınızı içerken tabanını yenileyelim.",
    },
    category: ["fashion"],
    features: ["stepFree", "petFriendly"],
    priceLevel: 2,
    photoNames: ["sandal-workshop", "kilim-shop", "village-market"],
    openingHours: createHours(listWeekdaysExcept(SUNDAY), ["09:30", "13:00"], ["14:30", "19:30"]),
    holidayHours: [
      { holiday: MARINA_DAY, periods: [] },
      { holiday: REPUBLIC_DAY, periods: [] },
    ],
  },
  {
    key: "inci",
    type: "shop",
    name: { en: "İnci", tr: "İnci" },
    description: {
      en: "Pearls, emeralds and fine gold from a family of Grand Bazaar jewellers. Many of the designs are drawn from finds in ancient Caria.",
      tr: "Kapalıçarşı’da yetişmiş kuyumcu bir aileden inci, zümrüt ve ince altın işçiliği. Tasarımların çoğu Karya buluntularından esinleniyor.",
    },
    news: {
      en: "The Halicarnassus collection is in the window: twelve pieces, one of each.",
      tr: "Halikarnas koleksiyonu vitrinde: on iki parça, her biri tek.",
    },
    category: ["fashion", "lifestyle"],
    features: ["stepFree"],
    priceLevel: 4,
    photoNames: ["jewellery-display", "ancient-ruins", "boutique-storefront"],
    openingHours: createHours(listWeekdaysExcept(MONDAY), ["11:00", "21:00"]),
    holidayHours: [{ holiday: MARINA_DAY, periods: [createPeriod(["11:00", "16:00"])] }],
  },
  {
    key: "itir",
    type: "shop",
    name: { en: "Itır", tr: "Itır" },
    description: {
      en: "Perfumes built on Isparta rose, fig leaf and night jasmine. Give the perfumer half an hour and leave with a blend of your own.",
      tr: "Isparta gülü, incir yaprağı ve yasemin üzerine kurulu kokular. Yarım saatinizi ayırın, size özel bir parfümle çıkın.",
    },
    news: {
      en: "Our mandarin blossom cologne is back. Bring your bottle for a refill.",
      tr: "Mandalina çiçeği kolonyamız yeniden geldi. Şişenizi getirin, dolduralım.",
    },
    category: ["beauty"],
    features: ["stepFree"],
    priceLevel: 3,
    photoNames: ["perfumery", "florist", "soap-and-skincare"],
    openingHours: createHours(EVERY_DAY, ["11:00", "22:00"]),
  },
  {
    key: "defne",
    type: "shop",
    name: { en: "Defne", tr: "Defne" },
    description: {
      en: "Laurel and olive oil soaps cut from the block, with clay masks, copper bowls and all that a proper hammam calls for.",
      tr: "Kalıptan kesilen defne ve zeytinyağı sabunları, kil maskeleri, bakır taslar; kısacası hamam bohçasına ne girerse.",
    },
    news: {
      en: "Choose any four soaps and we will add a bath mitt.",
      tr: "Dört sabun alana hamam kesesi bizden.",
    },
    category: ["beauty"],
    features: ["stepFree", "petFriendly"],
    priceLevel: 1,
    photoNames: ["soap-and-skincare", "hammam-spa", "perfumery"],
    openingHours: createHours(EVERY_DAY, ["09:30", "20:30"]),
  },
];
