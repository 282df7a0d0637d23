import { atom, type PrimitiveAtom } from "jotai";
import { signOutCountAtom } from "./session";

/** An in-memory atom, such as a filter or a draft, that returns to `initialValue` on sign-out. */
export function createVisitorAtom<Value>(initialValue: Value): PrimitiveAtom<Value> {
  const currentValueAtom = atom(get => {
    // The dependency replaces the inner atom after each sign-out.
    get(signOutCountAtom);
    return atom(initialValue);
  });

  return atom(
    get => get(get(currentValueAtom)),
    (get, set, update) => set(get(currentValueAtom), update),
  );
}
