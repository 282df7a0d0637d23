import { addRecentSearch } from "./recentSearches";

test("a repeated search moves to the front, whatever its case and accents", () => {
  expect(addRecentSearch(["jazz", "BALIK"], " balık ")).toEqual(["balık", "jazz"]);
});

test("a sixth search drops the oldest", () => {
  expect(addRecentSearch(["e", "d", "c", "b", "a"], "f")).toEqual(["f", "e", "d", "c", "b"]);
});

test("a query without words is not recorded", () => {
  expect(addRecentSearch(["jazz"], " ? ")).toEqual(["jazz"]);
});
