import type { DemoVenue } from "../demo-types.js";
import { CHILDRENS_DAY } from "../holidays.js";
import { createHours, createPeriod, EVERY_DAY, listWeekdaysExcept, MONDAY } from "../schedules.js";

export const FAMILY_VENUES: DemoVenue[] = [
  {
    key: "minikAtolye",
    type: "family",
    name: { en: "Minik Atölye", tr: "Minik Atölye" },
    description: {
      en: "A bright studio with low tables, a real kiln and a small kitchen, where making a mess is the point. Parents can join in or have a coffee by the window.",
      tr: "Alçak masaları, gerçek bir seramik fırını ve minik mutfağıyla aydınlık bir atölye; burada kirlenmek serbest. İster siz de katılın, ister pencere önünde kahvenizi için.",
    },
    news: {
      en: "Left a clay fish to dry? We keep finished pieces for a month.",
      tr: "Kurumaya bıraktığınız balığı unuttunuz mu? Biten işleri bir ay saklıyoruz.",
    },
    category: ["workshop"],
    features: ["stepFree", "childFriendly"],
    priceLevel: 2,
    ageMin: 4,
    ageMax: 12,
    bookable: true,
    photoNames: ["kids-pottery-workshop", "kids-baking-workshop", "kite-workshop"],
    openingHours: createHours(EVERY_DAY, ["09:30", "18:30"]),
  },
  {
    key: "pirateCove",
    type: "family",
    name: { en: "Pirate Cove", tr: "Korsan Koyu" },
    description: {
      en: "A wooden galleon run aground on soft sand, with rigging to climb, a slide from the deck and treasure to dig for. A boardwalk takes buggies and wheelchairs right to the hull.",
      tr: "Yumuşacık kuma oturmuş ahşap bir kalyon: tırmanma ağları, güverteden inen kaydırak ve kazılmayı bekleyen hazine. Ahşap yol, puseti de tekerlekli sandalyeyi de geminin dibine kadar getiriyor.",
    },
    category: ["play"],
    features: ["stepFree", "childFriendly", "seaView"],
    priceLevel: 1,
    ageMin: 3,
    ageMax: 10,
    bookable: true,
    photoNames: ["pirate-playground", "kite-workshop", "family-picnic"],
    openingHours: createHours(EVERY_DAY, ["09:30", "19:30"]),
    holidayHours: [{ holiday: CHILDRENS_DAY, periods: [createPeriod(["09:00", "21:00"])] }],
  },
  {
    key: "splashGarden",
    type: "family",
    name: { en: "Splash Garden", tr: "Su Bahçesi" },
    description: {
      en: "Fountains, hoops and a giant raining mushroom in warm, ankle-deep water. The floor is soft, the benches are shaded and a lifeguard is always watching.",
      tr: "Bilek boyu ılık suda fıskiyeler, su çemberleri ve yağmur yağdıran dev bir mantar. Zemin yumuşak, banklar gölgede, cankurtaran hep görev başında.",
    },
    category: ["play"],
    features: ["stepFree", "childFriendly"],
    priceLevel: 1,
    ageMin: 2,
    ageMax: 10,
    bookable: true,
    photoNames: ["splash-garden", "family-picnic", "gelato-kiosk"],
    openingHours: createHours(EVERY_DAY, ["10:00", "18:30"]),
  },
  {
    key: "sailingSchool",
    type: "family",
    name: { en: "Meltem Sailing School", tr: "Meltem Yelken Okulu" },
    description: {
      en: "Where the peninsula’s children learn to read the wind: first with a kite on the slipway, then at the helm of a dinghy inside the breakwater.",
      tr: "Yarımadanın çocukları rüzgârı burada tanır: önce kıyıda uçurtmayla, sonra mendireğin içinde bir optimistin dümeninde.",
    },
    category: ["workshop", "sport"],
    features: ["stepFree", "childFriendly", "seaView"],
    priceLevel: 2,
    ageMin: 4,
    ageMax: 14,
    bookable: true,
    photoNames: ["kids-sailing-school", "kite-workshop", "regatta"],
    openingHours: createHours(listWeekdaysExcept(MONDAY), ["09:00", "18:00"]),
  },
];
