import type { Origin } from "../../src/database/schema/destination.js";

type OriginRow = [
  englishName: string,
  lat: number,
  lon: number,
  roadDistanceKm: number,
  drivingMinutes: number,
  turkishName?: string,
];

// The road figures are plausible estimates, not measurements.
const ORIGIN_ROWS: OriginRow[] = [
  ["Bodrum", 37.0344, 27.4305, 19, 30],
  ["Milas–Bodrum Airport", 37.2506, 27.6643, 52, 55, "Milas-Bodrum Havalimanı"],
  ["Gümüşlük", 37.0536, 27.2372, 11, 18],
  ["Turgutreis", 37.0061, 27.2578, 17, 27],
  ["Türkbükü", 37.1283, 27.3775, 13, 20],
  ["Milas", 37.3164, 27.7839, 64, 65],
  ["Didim", 37.3756, 27.2678, 122, 110],
  ["Muğla", 37.2153, 28.3636, 128, 115],
  ["Akyaka", 37.0547, 28.3242, 153, 135],
  ["Marmaris", 36.855, 28.2742, 182, 160],
  ["Datça", 36.7276, 27.6868, 250, 230],
  ["Kuşadası", 37.8579, 27.261, 165, 140],
  ["Aydın", 37.845, 27.8396, 163, 140],
  ["Dalaman Airport", 36.7131, 28.7925, 218, 185, "Dalaman Havalimanı"],
  ["Fethiye", 36.6217, 29.1164, 256, 215],
  ["İzmir Adnan Menderes Airport", 38.2924, 27.157, 233, 170, "İzmir Adnan Menderes Havalimanı"],
  ["İzmir", 38.4237, 27.1428, 252, 190],
  ["Denizli", 37.7765, 29.0864, 272, 215],
  ["Antalya", 36.8969, 30.7133, 438, 350],
  ["Bursa", 40.1885, 29.061, 585, 375],
  ["Eskişehir", 39.7767, 30.5206, 590, 440],
  ["Konya", 37.8746, 32.4932, 660, 485],
  ["İstanbul", 41.0082, 28.9784, 720, 465],
  ["Ankara", 39.9334, 32.8597, 740, 530],
  ["Kayseri", 38.7205, 35.4826, 965, 690],
  ["Adana", 37.0, 35.3213, 1005, 720],
  ["Samsun", 41.2867, 36.33, 1150, 810],
  ["Gaziantep", 37.0662, 37.3833, 1225, 860],
  ["Trabzon", 41.0027, 39.7168, 1475, 1070],
  ["Diyarbakır", 37.9144, 40.2306, 1535, 1080],
];

export const DEMO_ORIGINS: Origin[] = ORIGIN_ROWS.map(
  ([en, lat, lon, roadDistanceKm, drivingMinutes, tr = en]) => ({
    name: { en, tr },
    lat,
    lon,
    roadDistanceKm,
    drivingMinutes,
  }),
);
