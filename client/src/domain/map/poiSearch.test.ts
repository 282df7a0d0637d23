import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createPoiSearch } from "./poiSearch";

const searchPois = createPoiSearch(
  ["Zeytin Konak", "İskele Balık", "Çınaraltı"].map(name => createVenue({ name })),
  () => "",
);

describe("createPoiSearch", () => {
  test.each(["iskele", "ISKELE", "balik", " BALIK isk", "iskela", "where is iskele"])(
    'finds İskele Balık for "%s"',
    query => {
      expect(searchPois(query).map(poi => poi.name)).toEqual(["İskele Balık"]);
    },
  );

  test("lists everything alphabetically for a blank query", () => {
    expect(searchPois(" ").map(poi => poi.name)).toEqual([
      "Çınaraltı",
      "İskele Balık",
      "Zeytin Konak",
    ]);
  });
});
