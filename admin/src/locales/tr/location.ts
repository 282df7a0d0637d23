import type { location as en } from "../en/location";

export const location: typeof en = {
  title: "Konum",
  description: "İşareti girişin üzerine koyun. Yol tarifi, aynı kattaki en yakın yola götürür.",
  name: "Bulunduğu yer",
  lat: "Enlem",
  lon: "Boylam",
  coordinateHint: "Ondalık derece, örneğin {{example}}.",
  level: "Kat",
  levelHint: "Zemin kat için 0 yazın.",
  levelName: "Kat {{level}}",
  pickerLabel: "Harita. İşareti koymak için tıklayın veya enlem ve boylamı yazın.",
  pickerHint: "İşareti koymak için haritaya tıklayın",
  noMap:
    "Henüz harita yüklenmedi. Koordinatları yazın veya bir harita uygulamasından kopyalayıp alanlardan birine yapıştırın.",
  noPathOnLevel: "Haritada bu katta yol yok; ziyaretçiler buraya yol tarifi alamaz.",
  farFromPath:
    "İşaret, bu kattaki en yakın yoldan {{meters, number}} m uzakta. Konumu ve katı kontrol edin.",
  zoomIn: "Yakınlaştır",
  zoomOut: "Uzaklaştır",
  resetView: "Tüm alanı göster",
};
