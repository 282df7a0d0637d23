import { expect, it } from "vitest";
import { filterOptions } from "./filterOptions";

const PIER = { value: "pier", label: "İskele Balık" };
const STAGE = { value: "stage", label: "Deniz Sahnesi" };

it("keeps the options that match without Turkish letters", () => {
  expect(filterOptions({ options: [PIER, STAGE], search: "isk" })).toEqual([PIER]);
});

it("keeps the groups that have a match, with their matching items", () => {
  const options = [
    { group: "Boats", items: [PIER, STAGE] },
    { group: "Events", items: [STAGE] },
  ];

  expect(filterOptions({ options, search: "isk" })).toEqual([{ group: "Boats", items: [PIER] }]);
});
