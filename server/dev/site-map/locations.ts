/** Positions of the demo venues and amenities on meltem-marina.geojson. */
export interface DemoLocation {
  lat: number;
  lon: number;
  level: number;
  locationName: { tr: string; en: string };
}

const WEST_QUAY = { tr: "Batı Rıhtımı", en: "West Quay" };
const EAST_QUAY = { tr: "Doğu Rıhtımı", en: "East Quay" };
const OLD_PIER = { tr: "Eski İskele", en: "Old Pier" };
const PROMENADE = { tr: "Kordon", en: "Promenade" };
const OLD_BAZAAR = { tr: "Eski Çarşı", en: "Old Bazaar" };
const UPPER_TERRACE = { tr: "Üst Teras", en: "Upper Terrace" };
const SHIPYARD = { tr: "Tersane", en: "Shipyard" };
const GARDENS = { tr: "Bahçeler", en: "Gardens" };
const BEACH = { tr: "Plaj", en: "Beach" };
const BREAKWATER = { tr: "Mendirek", en: "Breakwater" };
const FERRY_PIER = { tr: "Feribot İskelesi", en: "Ferry Pier" };
const CAPE = { tr: "Burun", en: "The Cape" };
const MELTEM_SQUARE = { tr: "Meltem Meydanı", en: "Meltem Square" };
const MARINA_AVENUE = { tr: "Marina Caddesi", en: "Marina Avenue" };
const PALAS_DRIVE = { tr: "Palas Girişi", en: "Palas Drive" };

function createLocation(
  lat: number,
  lon: number,
  level: number,
  locationName: DemoLocation["locationName"],
): DemoLocation {
  return { lat, lon, level, locationName };
}

export const venueLocations = {
  kumsal: createLocation(37.105916, 27.280969, 0, BEACH),
  laOla: createLocation(37.105231, 27.281315, 0, BEACH),
  dalga: createLocation(37.105822, 27.281294, 0, BEACH),
  pirateCove: createLocation(37.105189, 27.280951, 0, BEACH),
  sportsCourts: createLocation(37.106145, 27.281998, 0, BEACH),
  fener: createLocation(37.100733, 27.284103, 0, BREAKWATER),
  lighthouse: createLocation(37.100882, 27.285147, 0, BREAKWATER),
  capeVillas: createLocation(37.107414, 27.279658, 0, CAPE),
  sedef: createLocation(37.103985, 27.285644, 0, EAST_QUAY),
  nami: createLocation(37.103165, 27.285957, 0, EAST_QUAY),
  kaptan: createLocation(37.103485, 27.285605, 0, EAST_QUAY),
  marinaApartments: createLocation(37.103646, 27.286355, 0, EAST_QUAY),
  ferryPier: createLocation(37.102252, 27.285057, 0, FERRY_PIER),
  amphitheatre: createLocation(37.105099, 27.287926, 0, GARDENS),
  sabahSofrasi: createLocation(37.104436, 27.286191, 0, GARDENS),
  cinaralti: createLocation(37.104818, 27.286353, 0, GARDENS),
  bostan: createLocation(37.103871, 27.287327, 0, GARDENS),
  gardenCinema: createLocation(37.10443, 27.287835, 0, GARDENS),
  splashGarden: createLocation(37.104117, 27.286734, 0, GARDENS),
  zeytinKonak: createLocation(37.104405, 27.281784, 0, OLD_BAZAAR),
  avluMeyhanesi: createLocation(37.104009, 27.281548, 0, OLD_BAZAAR),
  kozOcakbasi: createLocation(37.103586, 27.281638, 0, OLD_BAZAAR),
  tasFirin: createLocation(37.103234, 27.281975, 0, OLD_BAZAAR),
  telve: createLocation(37.103991, 27.282178, 0, OLD_BAZAAR),
  sandalci: createLocation(37.103631, 27.282031, 0, OLD_BAZAAR),
  defne: createLocation(37.104126, 27.282425, 0, OLD_BAZAAR),
  sir: createLocation(37.104505, 27.282628, 0, OLD_BAZAAR),
  ilmek: createLocation(37.104829, 27.282223, 0, OLD_BAZAAR),
  mahzen: createLocation(37.10436, 27.28103, 0, OLD_BAZAAR),
  gunbatimi: createLocation(37.102901, 27.280198, 0, OLD_PIER),
  nonnaLina: createLocation(37.10422, 27.283066, 0, PROMENADE),
  fornoBlu: createLocation(37.104414, 27.283412, 0, PROMENADE),
  pusula: createLocation(37.104535, 27.283806, 0, PROMENADE),
  liman: createLocation(37.104535, 27.284644, 0, PROMENADE),
  lePetitPort: createLocation(37.104425, 27.285012, 0, PROMENADE),
  mimoza: createLocation(37.104283, 27.285292, 0, PROMENADE),
  sakiz: createLocation(37.104525, 27.284386, 0, PROMENADE),
  tersaneLoft: createLocation(37.102441, 27.286452, 0, SHIPYARD),
  kizak: createLocation(37.10209, 27.286194, 0, SHIPYARD),
  gallery: createLocation(37.10245, 27.287285, 0, SHIPYARD),
  halat: createLocation(37.102009, 27.287285, 0, SHIPYARD),
  sailingSchool: createLocation(37.101639, 27.286182, 0, SHIPYARD),
  keten: createLocation(37.105157, 27.283079, 1, UPPER_TERRACE),
  begonvil: createLocation(37.105287, 27.283523, 1, UPPER_TERRACE),
  tuz: createLocation(37.105215, 27.28387, 1, UPPER_TERRACE),
  mehtap: createLocation(37.105215, 27.28458, 1, UPPER_TERRACE),
  inci: createLocation(37.105287, 27.284927, 1, UPPER_TERRACE),
  itir: createLocation(37.105157, 27.285371, 1, UPPER_TERRACE),
  minikAtolye: createLocation(37.105304, 27.285749, 1, UPPER_TERRACE),
  yesim: createLocation(37.10496, 27.282948, 1, UPPER_TERRACE),
  badem: createLocation(37.105548, 27.283436, 1, UPPER_TERRACE),
  hammam: createLocation(37.105484, 27.285268, 1, UPPER_TERRACE),
  meltemPalas: createLocation(37.105649, 27.284225, 1, UPPER_TERRACE),
  stoneHouses: createLocation(37.105691, 27.282599, 1, UPPER_TERRACE),
  cilingir: createLocation(37.103068, 27.282499, 0, WEST_QUAY),
  iskeleBalik: createLocation(37.103709, 27.282619, 0, WEST_QUAY),
  guletQuay: createLocation(37.102785, 27.28284, 0, WEST_QUAY),
};

export const amenityLocations = {
  toiletsBeach: createLocation(37.106121, 27.281203, 0, BEACH),
  babyChangeBeach: createLocation(37.1063, 27.281129, 0, BEACH),
  beachCarPark: createLocation(37.106649, 27.281435, 0, BEACH),
  guestBerths: createLocation(37.101414, 27.282954, 0, BREAKWATER),
  firstAid: createLocation(37.103775, 27.285795, 0, EAST_QUAY),
  ferryPier: createLocation(37.102252, 27.285575, 0, FERRY_PIER),
  gardenLift: createLocation(37.104754, 27.285593, 0, GARDENS),
  mainCarPark: createLocation(37.106253, 27.286542, 0, MARINA_AVENUE),
  evCharging: createLocation(37.106172, 27.287431, 0, MARINA_AVENUE),
  infoDesk: createLocation(37.104525, 27.284064, 0, MELTEM_SQUARE),
  lostAndFound: createLocation(37.104684, 27.283862, 0, MELTEM_SQUARE),
  wifi: createLocation(37.104658, 27.284225, 0, MELTEM_SQUARE),
  bazaarLift: createLocation(37.104754, 27.282857, 0, OLD_BAZAAR),
  atmBazaar: createLocation(37.104351, 27.282234, 0, OLD_BAZAAR),
  toiletsBazaar: createLocation(37.10382, 27.281233, 0, OLD_BAZAAR),
  prayerRoom: createLocation(37.102744, 27.282149, 0, OLD_BAZAAR),
  valet: createLocation(37.106361, 27.284315, 1, PALAS_DRIVE),
  babyChangePromenade: createLocation(37.104679, 27.28462, 0, PROMENADE),
  toiletsShipyard: createLocation(37.102162, 27.286745, 0, SHIPYARD),
  atmTerrace: createLocation(37.105296, 27.284133, 1, UPPER_TERRACE),
  toiletsTerrace: createLocation(37.104945, 27.285491, 1, UPPER_TERRACE),
  babyChangeTerrace: createLocation(37.105074, 27.285639, 1, UPPER_TERRACE),
};
