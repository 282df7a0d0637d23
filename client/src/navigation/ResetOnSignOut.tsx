import { useAtomValue } from "jotai";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { signOutCountAtom } from "@/state/session";

/** Remounts a screen on sign-out, which discards what the visitor had typed or selected on it. */
export function ResetOnSignOut({ children }: { children: ReactNode }): ReactElement {
  const signOutCount = useAtomValue(signOutCountAtom);
  return <Fragment key={signOutCount}>{children}</Fragment>;
}
