import type { DemoVenue } from "../demo-types.js";
import { createHours, MONDAY_TO_FRIDAY, SATURDAY } from "../schedules.js";

/** The opening hours are those of the sales office. */
export const RESIDENCES: DemoVenue[] = [
  {
    key: "marinaApartments",
    type: "residence",
    name: { en: "Marina Apartments", tr: "Marina Daireleri" },
    description: {
      en: "White terraces stepping down through the pines to the East Quay. Each flat has a deep, shaded balcony, from which you can keep an eye on your boat.",
      tr: "Çamların arasından Doğu Rıhtımı’na kat kat inen beyaz teraslar. Her dairenin geniş, gölgeli bir balkonu var; tekneniz hep gözünüzün önünde.",
    },
    features: ["stepFree", "petFriendly", "seaView"],
    residence: {
      sizeM2: 118,
      bedrooms: 2,
      bathrooms: 2,
      features: [
        { en: "24 m² sea-facing terrace", tr: "Denize bakan 24 m² teras" },
        { en: "Priority for a berth", tr: "Tekne bağlamada öncelik" },
        { en: "Shared rooftop pool", tr: "Çatıda ortak havuz" },
        { en: "Lift and covered parking", tr: "Asansör ve kapalı otopark" },
      ],
    },
    photoNames: ["residence-apartments", "suite-sea-view", "marina-golden-hour"],
    openingHours: [
      ...createHours(MONDAY_TO_FRIDAY, ["09:30", "18:00"]),
      ...createHours([SATURDAY], ["10:00", "16:00"]),
    ],
  },
  {
    key: "stoneHouses",
    type: "residence",
    name: { en: "Stone Houses", tr: "Taş Evler" },
    description: {
      en: "A row of three-storey houses in honey-coloured stone, with shutters, arcades and the harbour below. Thick walls keep them cool, and the bazaar is a short stroll away.",
      tr: "Limana bakan, bal rengi taştan, panjurlu ve kemerli üç katlı sıra evler. Kalın duvarları yazın serin tutar; çarşı iki adım ötede.",
    },
    features: ["petFriendly", "seaView"],
    residence: {
      sizeM2: 186,
      bedrooms: 3,
      bathrooms: 3,
      features: [
        { en: "Private courtyard with a lemon tree", tr: "Limon ağaçlı özel avlu" },
        { en: "Roof terrace", tr: "Çatı terası" },
        { en: "Fireplace and underfloor heating", tr: "Şömine ve yerden ısıtma" },
        { en: "Mooring for a small boat", tr: "Küçük tekne için bağlama yeri" },
      ],
    },
    photoNames: ["residence-townhouses", "boutique-hotel-courtyard", "twin-room-garden"],
    openingHours: [
      ...createHours(MONDAY_TO_FRIDAY, ["09:30", "18:00"]),
      ...createHours([SATURDAY], ["10:00", "16:00"]),
    ],
  },
  {
    key: "capeVillas",
    type: "residence",
    name: { en: "Cape Villas", tr: "Burun Villaları" },
    description: {
      en: "Six glass-fronted villas on the headland beyond the beach. The pool seems to run straight into the sea, and at night the only sound is the water.",
      tr: "Plajın ötesindeki burunda, cephesi boydan boya cam altı villa. Havuz denizle birleşiyor; geceleri dalgadan başka ses duyulmuyor.",
    },
    features: ["stepFree", "petFriendly", "seaView"],
    residence: {
      sizeM2: 420,
      bedrooms: 5,
      bathrooms: 5,
      features: [
        { en: "Heated infinity pool", tr: "Isıtmalı sonsuzluk havuzu" },
        { en: "Private jetty", tr: "Özel iskele" },
        { en: "1,200 m² garden", tr: "1.200 m² bahçe" },
        { en: "Housekeeping by Meltem Palas", tr: "Meltem Palas’tan kat hizmeti" },
      ],
    },
    photoNames: ["residence-villa", "terrace-suite-plunge-pool", "marble-bathroom"],
    openingHours: [
      ...createHours(MONDAY_TO_FRIDAY, ["09:30", "18:00"]),
      ...createHours([SATURDAY], ["10:00", "16:00"]),
    ],
  },
];
