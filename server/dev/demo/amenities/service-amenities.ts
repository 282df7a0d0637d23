import type { DemoAmenity } from "../demo-types.js";

export const SERVICE_AMENITIES: DemoAmenity[] = [
  {
    key: "infoDesk",
    kind: "info",
    title: { en: "Information desk", tr: "Danışma" },
    hours: { en: "Daily 08:00–00:00", tr: "Her gün 08:00–00:00" },
    note: {
      en: "Help in Turkish and English. Wheelchairs and buggies are lent free, and there is water for dogs.",
      tr: "Türkçe ve İngilizce hizmet verilir. Tekerlekli sandalye ve puset ücretsiz; köpeğinizin suyu da hazır.",
    },
  },
  {
    key: "lostAndFound",
    kind: "lostfound",
    title: { en: "Lost and found", tr: "Kayıp eşya" },
    hours: { en: "Daily 09:00–22:00", tr: "Her gün 09:00–22:00" },
    note: {
      en: "Items are kept for 90 days. Bring identification when you collect.",
      tr: "Bulunan eşyalar 90 gün saklanır. Teslim alırken kimliğinizi getirin.",
    },
  },
  {
    key: "wifi",
    kind: "wifi",
    title: { en: "Free Wi-Fi", tr: "Ücretsiz Wi-Fi" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Join “Meltem Guest” anywhere in the marina. No password is needed.",
      tr: "Marinanın her yerinden “Meltem Guest” ağına şifresiz bağlanabilirsiniz.",
    },
  },
  {
    key: "firstAid",
    kind: "firstaid",
    title: { en: "First aid", tr: "İlk yardım" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "A nurse and a defibrillator are always here. In an emergency, call 112.",
      tr: "Hemşire ve defibrillatör her an hazır. Acil durumda 112’yi arayın.",
    },
  },
  {
    key: "atmBazaar",
    kind: "atm",
    title: { en: "Bazaar cash machines", tr: "Çarşı ATM’leri" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Three machines, one at wheelchair height.",
      tr: "Üç ATM var; biri tekerlekli sandalyeye uygun yükseklikte.",
    },
  },
  {
    key: "atmTerrace",
    kind: "atm",
    title: { en: "Terrace cash machine", tr: "Teras ATM’si" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Dispenses lira, euros and pounds.",
      tr: "Türk lirası, avro ve sterlin çekilebilir.",
    },
  },
  {
    key: "prayerRoom",
    kind: "prayer",
    title: { en: "Prayer room", tr: "Mescit" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Separate rooms and ablution areas for women and men.",
      tr: "Kadınlar ve erkekler için ayrı bölüm ve abdesthane bulunur.",
    },
  },
  {
    key: "babyChangePromenade",
    kind: "babychange",
    title: { en: "Promenade baby room", tr: "Kordon bebek bakım odası" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Changing tables, a bottle warmer and a quiet chair for feeding.",
      tr: "Alt değiştirme masası, biberon ısıtıcı ve sakin bir emzirme köşesi var.",
    },
  },
  {
    key: "babyChangeTerrace",
    kind: "babychange",
    title: { en: "Terrace baby room", tr: "Teras bebek bakım odası" },
    hours: { en: "Daily 08:00–23:00", tr: "Her gün 08:00–23:00" },
    note: {
      en: "Next to Minik Atölye, with room for a double buggy.",
      tr: "Minik Atölye’nin yanında; ikiz puseti rahatça sığar.",
    },
  },
  {
    key: "babyChangeBeach",
    kind: "babychange",
    title: { en: "Beach baby room", tr: "Plaj bebek bakım odası" },
    hours: { en: "Daily 08:00–20:00", tr: "Her gün 08:00–20:00" },
    note: {
      en: "Has a warm shower for rinsing off sand.",
      tr: "Kumdan arınmak için ılık duşu var.",
    },
  },
  {
    key: "toiletsBazaar",
    kind: "toilets",
    title: { en: "Bazaar toilets", tr: "Çarşı tuvaletleri" },
    hours: { en: "Open 24 hours", tr: "24 saat açık" },
    note: {
      en: "Behind Avlu Meyhanesi, with an accessible cubicle.",
      tr: "Avlu Meyhanesi’nin arkasında. Engelli kabini var.",
    },
  },
  {
    key: "toiletsTerrace",
    kind: "toilets",
    title: { en: "Terrace toilets", tr: "Teras tuvaletleri" },
    hours: { en: "Daily 08:00–02:00", tr: "Her gün 08:00–02:00" },
    note: {
      en: "By the Garden lift, with accessible and child-height cubicles.",
      tr: "Bahçe asansörünün yanında. Engelli ve çocuk kabinleri var.",
    },
  },
  {
    key: "toiletsBeach",
    kind: "toilets",
    title: { en: "Beach toilets and showers", tr: "Plaj tuvaletleri ve duşları" },
    hours: { en: "Daily 07:00–02:00", tr: "Her gün 07:00–02:00" },
    note: {
      en: "Changing cabins and a roll-in shower.",
      tr: "Soyunma kabinleri ve tekerlekli sandalyeye uygun duş bulunur.",
    },
  },
  {
    key: "toiletsShipyard",
    kind: "toilets",
    title: { en: "Shipyard toilets", tr: "Tersane tuvaletleri" },
    hours: { en: "Daily 08:00–01:00", tr: "Her gün 08:00–01:00" },
    note: {
      en: "Between Kızak and the gallery, with an accessible cubicle.",
      tr: "Kızak ile galerinin arasında. Engelli kabini var.",
    },
  },
];
