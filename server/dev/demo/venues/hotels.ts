import type { DemoVenue } from "../demo-types.js";
import { createHours, EVERY_DAY } from "../schedules.js";

export const HOTELS: DemoVenue[] = [
  {
    key: "meltemPalas",
    type: "hotel",
    name: { en: "Meltem Palas", tr: "Meltem Palas" },
    description: {
      en: "The white landmark above the harbour, where every balcony faces the sea. Days drift between a palm-lined pool and the marble hammam next door, and breakfast is served until noon.",
      tr: "Limana tepeden bakan bembeyaz bir klasik; her balkonu deniz görür. Gün, palmiyeli havuzla yanı başındaki mermer hamam arasında geçer. Acele etmeyin, kahvaltı öğlene kadar sürüyor.",
    },
    news: {
      en: "The pool is now heated all year, with a lane kept for early swimmers until 09:00.",
      tr: "Havuzumuz artık yıl boyu ısıtılıyor. Bir kulvar, 09:00’a kadar sabah yüzücülerine ayrıldı.",
    },
    category: ["luxury"],
    features: ["stepFree", "childFriendly", "seaView"],
    priceLevel: 4,
    bookable: true,
    featured: true,
    photoNames: [
      "grand-hotel-facade",
      "waterfront-room-morning",
      "terrace-suite-plunge-pool",
      "hammam-spa",
    ],
    openingHours: createHours(EVERY_DAY, ["00:00", "00:00"]),
  },
  {
    key: "zeytinKonak",
    type: "hotel",
    name: { en: "Zeytin Konak", tr: "Zeytin Konak" },
    description: {
      en: "An olive merchant’s rose-pink mansion, tucked into the Old Bazaar. Nine rooms open on to a tiled fountain and a lemon garden, and the jams at breakfast are the owner’s own.",
      tr: "Eski Çarşı’nın içinde, bir zeytin tüccarından kalma gülkurusu konak. Dokuz odası çinili şadırvana ve limon bahçesine açılıyor; kahvaltıdaki reçeller ev sahibesinin elinden.",
    },
    category: ["boutique"],
    features: ["stepFree", "petFriendly", "childFriendly"],
    priceLevel: 2,
    bookable: true,
    checkInTime: "14:00",
    checkOutTime: "11:00",
    photoNames: [
      "boutique-hotel-courtyard",
      "twin-room-garden",
      "family-room",
      "turkish-breakfast",
    ],
    openingHours: createHours(EVERY_DAY, ["00:00", "00:00"]),
  },
  {
    key: "tersaneLoft",
    type: "hotel",
    name: { en: "Tersane Loft", tr: "Tersane Loft" },
    description: {
      en: "Three boat sheds where gulets were once built, now lofts at the water’s edge. The brick, the beams and the old crane have stayed; the record players and kitchens are new.",
      tr: "Bir zamanlar guletlerin kızağa konduğu üç hangar, bugün denize sıfır loftlar. Tuğlalar, kirişler ve emektar vinç yerli yerinde; pikaplar ve mutfaklar yeni.",
    },
    category: ["design"],
    features: ["stepFree", "petFriendly", "seaView"],
    priceLevel: 3,
    bookable: true,
    photoNames: ["loft-hotel-shipyard", "loft-mezzanine", "loft-studio"],
    openingHours: createHours(EVERY_DAY, ["00:00", "00:00"]),
  },
];
