import { expect, it } from "vitest";
import { matchesSearch } from "./search";

it.each(["iskele", "ISKELE", "balik", " balık  İsk ", ""])(
  "finds İskele Balık by %j",
  searchText => {
    expect(matchesSearch("İskele Balık", searchText)).toBe(true);
  },
);

it("requires every word", () => {
  expect(matchesSearch("İskele Balık", "iskele kebap")).toBe(false);
});
