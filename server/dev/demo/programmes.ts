import type { DemoProgramme } from "./demo-types.js";

export const DEMO_PROGRAMMES: DemoProgramme[] = [
  {
    key: "artFair",
    title: { en: "Meltem Art Fair", tr: "Meltem Sanat Fuarı" },
    description: {
      en: "For a fortnight the marina becomes a gallery. Sculpture fills the courtyards, forty artists move into the shipyard, and the bazaar’s masters share their crafts.",
      tr: "Marina iki haftalığına koca bir galeriye dönüşüyor. Avlular heykellerle doluyor, kırk sanatçı tersaneye yerleşiyor, çarşının ustaları zanaatını paylaşıyor.",
    },
    firstDayOffset: -2,
    lastDayOffset: 11,
    photoNames: ["art-fair-sculptures", "art-gallery", "ceramics-shop"],
  },
  {
    key: "regatta",
    title: { en: "Meltem Regatta", tr: "Meltem Yelken Yarışları" },
    description: {
      en: "Sixty yachts race between the islands for four days. Watch from the lighthouse in the afternoon, and meet the crews on the beach at night.",
      tr: "Altmış tekne dört gün boyunca adaların arasında yarışıyor. Gündüz fenerden izleyin, akşam ekiplerle kumsalda buluşun.",
    },
    firstDayOffset: 20,
    lastDayOffset: 23,
    photoNames: ["marina-golden-hour", "regatta", "chandlery"],
  },
  {
    key: "wellnessWeek",
    title: { en: "Wellness Week", tr: "İyi Yaşam Haftası" },
    description: {
      en: "Seven days of living as the Aegean always has: greens from the garden, olive oil with everything, and long afternoons in the hammam.",
      tr: "Yedi gün boyunca Egeli gibi yaşayın: bahçeden toplanan otlar, her şeyde zeytinyağı ve hamamda geçen uzun öğleden sonraları.",
    },
    firstDayOffset: 40,
    lastDayOffset: 46,
    photoNames: ["hammam-spa", "sunrise-yoga", "garden-salad-bowls"],
  },
  {
    key: "games",
    title: { en: "Meltem Games", tr: "Meltem Spor Oyunları" },
    description: {
      en: "A week of tournaments on clay, sand and open water. Reserve a seat for the tennis or a place in the swim; the volleyball is free to watch from the beach.",
      tr: "Toprakta, kumda ve açık suda bir hafta süren turnuvalar. Tenis için koltuğunuzu, yüzme için yerinizi ayırtın; voleybolu plajdan ücretsiz izleyebilirsiniz.",
    },
    firstDayOffset: 65,
    lastDayOffset: 71,
    photoNames: ["beach-volleyball", "tennis-court", "open-water-swim"],
  },
];
