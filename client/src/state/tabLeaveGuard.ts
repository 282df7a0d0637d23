import { atom } from "jotai";

interface TabLeaveGuard {
  /** Calls `leaveTab` if the visitor agrees to leave. */
  confirmLeave(leaveTab: () => void): void;
}

/** Set while the focused tab has unsaved edits. `usePreventRemove` does not cover tab changes. */
export const tabLeaveGuardAtom = atom<TabLeaveGuard | null>(null);
