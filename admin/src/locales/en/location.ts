export const location = {
  title: "Location",
  description: "Put the pin on the entrance. Directions lead to the nearest path on its level.",
  name: "Where to find it",
  lat: "Latitude",
  lon: "Longitude",
  coordinateHint: "Decimal degrees, such as {{example}}.",
  level: "Level",
  levelHint: "0 is the ground level.",
  levelName: "Level {{level}}",
  pickerLabel: "Map. Click to place the pin, or type its latitude and longitude.",
  pickerHint: "Click the map to place the pin",
  noMap:
    "No map has been uploaded yet. Type the coordinates, or paste both from a maps app into either field.",
  noPathOnLevel: "The map has no path on this level, so visitors won’t get directions here.",
  farFromPath:
    "The pin is {{meters, number}} m from the nearest path on this level. Check its position and level.",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  resetView: "Show the whole site",
};
