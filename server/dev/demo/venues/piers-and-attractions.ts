import type { DemoVenue } from "../demo-types.js";
import { createHours, EVERY_DAY, listWeekdaysExcept, MONDAY } from "../schedules.js";

export const PIERS_AND_ATTRACTIONS: DemoVenue[] = [
  {
    key: "ferryPier",
    type: "boat",
    name: { en: "Ferry Pier", tr: "Feribot İskelesi" },
    description: {
      en: "Sea transfers and the glass-bottom boat leave from here. The floating pontoon has a gentle ramp, a ticket desk and shaded seats.",
      tr: "Deniz transferleri ve cam tabanlı tekne buradan kalkar. Yüzer iskelede hafif eğimli bir rampa, gişe ve gölgelikli bekleme alanı var.",
    },
    features: ["stepFree", "petFriendly", "childFriendly", "seaView"],
    photoNames: ["sea-taxi", "glass-bottom-boat", "marina-golden-hour"],
    openingHours: createHours(EVERY_DAY, ["08:00", "22:00"]),
  },
  {
    key: "guletQuay",
    type: "boat",
    name: { en: "Gulet Quay", tr: "Gulet Rıhtımı" },
    description: {
      en: "A row of varnished wooden gulets, moored stern to the quay. The quay is level, but boarding is by a narrow gangway.",
      tr: "Vernikli ahşap guletler rıhtıma kıçtankara dizilir. Rıhtım düzayak, ancak teknelere dar bir pasarelladan geçiliyor.",
    },
    features: ["stepFree", "seaView"],
    photoNames: ["gulet-cove", "marina-golden-hour", "open-water-swim"],
    openingHours: createHours(EVERY_DAY, ["09:00", "21:00"]),
  },
  {
    key: "amphitheatre",
    type: "attraction",
    name: { en: "Amphitheatre", tr: "Amfitiyatro" },
    description: {
      en: "Stone tiers among the cypresses, open to the stars. Cushions are provided, and the front row is level with the garden path.",
      tr: "Servilerin arasında, yıldızların altında taş basamaklar. Minderler bizden; ön sıraya bahçe yolundan düzayak giriliyor.",
    },
    category: ["stage"],
    features: ["stepFree", "childFriendly"],
    photoNames: ["open-air-concert", "jazz-on-the-pier", "ancient-ruins"],
    openingHours: createHours(EVERY_DAY, ["18:00", "00:00"]),
  },
  {
    key: "gallery",
    type: "attraction",
    name: { en: "Shipyard Gallery", tr: "Tersane Galeri" },
    description: {
      en: "The old sail loft, now a top-lit hall for contemporary art from both shores of the Aegean. On some nights a grand piano is wheeled in.",
      tr: "Eski yelken atölyesi bugün Ege’nin iki yakasından çağdaş sanatı ağırlıyor. Bazı akşamlar salonun ortasına kuyruklu bir piyano geliyor.",
    },
    category: ["gallery"],
    features: ["stepFree", "childFriendly"],
    photoNames: ["art-gallery", "art-fair-sculptures", "candlelight-piano"],
    openingHours: createHours(listWeekdaysExcept(MONDAY), ["10:00", "22:30"]),
  },
  {
    key: "gardenCinema",
    type: "attraction",
    name: { en: "Garden Cinema", tr: "Bahçe Sineması" },
    description: {
      en: "Striped deckchairs, strings of lights and a screen between the trees. The kiosk still sells fizzy gazoz and sunflower seeds.",
      tr: "Çizgili şezlonglar, sıra sıra ampuller, ağaçların arasında bir perde. Büfede eski yazlık sinemalardaki gibi gazoz ve çekirdek var.",
    },
    category: ["stage"],
    features: ["stepFree", "petFriendly", "childFriendly"],
    photoNames: ["open-air-cinema", "tea-garden", "family-picnic"],
    openingHours: createHours(EVERY_DAY, ["19:30", "00:00"]),
  },
  {
    key: "sportsCourts",
    type: "attraction",
    name: { en: "Beach Courts", tr: "Sahil Kortları" },
    description: {
      en: "Two clay tennis courts and a sand court under the palms, all floodlit. Rackets and balls can be borrowed at the hut.",
      tr: "Palmiyelerin altında iki toprak tenis kortu ve bir kum saha; hepsi ışıklandırmalı. Raket ve topu kulübeden ödünç alabilirsiniz.",
    },
    category: ["sport"],
    features: ["stepFree", "childFriendly", "seaView"],
    photoNames: ["tennis-court", "beach-volleyball", "open-water-swim"],
    openingHours: createHours(EVERY_DAY, ["07:00", "22:00"]),
  },
  {
    key: "lighthouse",
    type: "attraction",
    name: { en: "Lighthouse Point", tr: "Fener Burnu" },
    description: {
      en: "The far end of the breakwater, with the harbour on one side and the islands on the other. It is the marina’s quietest spot, except on race days.",
      tr: "Mendireğin en ucu: bir yanınız liman, bir yanınız adalar. Yarış günleri dışında marinanın en sessiz köşesi.",
    },
    category: ["viewpoint"],
    features: ["stepFree", "petFriendly", "childFriendly", "seaView"],
    photoNames: ["regatta", "marina-golden-hour", "sunrise-yoga"],
    openingHours: createHours(EVERY_DAY, ["00:00", "00:00"]),
  },
  {
    key: "hammam",
    type: "attraction",
    name: { en: "Meltem Hamam", tr: "Meltem Hamam" },
    description: {
      en: "Warm marble under a blue dome pierced with stars of daylight. A scrub and a cloud of foam are followed by sherbet in the cool room.",
      tr: "Işık gözlü mavi kubbenin altında sıcacık göbek taşı. Kese ve köpüğün ardından soğuklukta şerbetiniz hazır.",
    },
    category: ["wellness"],
    features: ["stepFree"],
    priceLevel: 3,
    photoNames: ["hammam-spa", "soap-and-skincare", "marble-bathroom"],
    openingHours: createHours(EVERY_DAY, ["09:00", "21:00"]),
  },
];
