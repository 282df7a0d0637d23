import { expect, it } from "vitest";
import { sortByName } from "./sorting";

it("sorts Turkish names in the Turkish alphabet", () => {
  const names = ["İskele", "Çarşı", "Işık", "Cunda"].map(tr => ({ tr, en: "" }));

  const sortedNames = sortByName(names, name => name, "tr");

  expect(sortedNames.map(name => name.tr)).toEqual(["Cunda", "Çarşı", "Işık", "İskele"]);
});
