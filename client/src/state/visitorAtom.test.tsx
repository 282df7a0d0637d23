import { createStore } from "jotai";
import { signOutCountAtom } from "./session";
import { createVisitorAtom } from "./visitorAtom";

test("a visitor atom keeps its value until the next sign-out", () => {
  const store = createStore();
  const partySizeAtom = createVisitorAtom(2);
  store.set(partySizeAtom, size => size + 3);
  expect(store.get(partySizeAtom)).toBe(5);

  store.set(signOutCountAtom, 1);

  expect(store.get(partySizeAtom)).toBe(2);
});
