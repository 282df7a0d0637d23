import { expect, it } from "vitest";
import { mergeEdits } from "./mergeEdits";

const base = { name: { en: "Pier", tr: "İskele" }, phone: "1", photoIds: ["a"], version: 1 };

it("keeps the edit, and takes the other side's changes and version", () => {
  const result = mergeEdits(base, { ...base, phone: "2" }, { ...base, photoIds: [], version: 2 });

  expect(result).toEqual({
    values: { ...base, phone: "2", photoIds: [], version: 2 },
    conflictPaths: [],
  });
});

it("merges the two languages of one text separately", () => {
  const edited = { ...base, name: { en: "Quay", tr: "İskele" } };
  const latest = { ...base, name: { en: "Pier", tr: "Rıhtım" } };

  expect(mergeEdits(base, edited, latest).values.name).toEqual({ en: "Quay", tr: "Rıhtım" });
});

it("keeps the edited value of a field that both changed, and reports its path", () => {
  const edited = { ...base, name: { ...base.name, en: "Quay" } };
  const latest = { ...base, name: { ...base.name, en: "Jetty" } };

  expect(mergeEdits(base, edited, latest)).toEqual({ values: edited, conflictPaths: ["name.en"] });
});

it("reports no conflict when both made the same change", () => {
  const changed = { ...base, phone: "2" };

  expect(mergeEdits(base, changed, { ...changed }).conflictPaths).toEqual([]);
});

it("treats an array as one field", () => {
  const edited = { ...base, photoIds: ["a", "b"] };
  const latest = { ...base, photoIds: ["c"] };

  expect(mergeEdits(base, edited, latest)).toEqual({ values: edited, conflictPaths: ["photoIds"] });
});
