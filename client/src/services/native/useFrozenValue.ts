import { useState } from "react";

/** While `isFrozen`, returns the `value` from the render in which it became true. */
export function useFrozenValue<Value extends object>(value: Value, isFrozen: boolean): Value {
  const [snapshot, setSnapshot] = useState<Value | null>(null);
  if (isFrozen !== (snapshot !== null)) setSnapshot(isFrozen ? value : null);
  return snapshot ?? value;
}
