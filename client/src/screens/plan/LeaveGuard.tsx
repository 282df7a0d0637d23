import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type ReactElement, useEffect } from "react";
import { tabLeaveGuardAtom } from "@/state/tabLeaveGuard";
import { useAndroidBackButton } from "@/ui/hooks/useAndroidBackButton";

type LeaveGuardProps = { confirmLeave(leaveTab: () => void): void };

/** Intercepts the tab bar and Android's back button. A screen pushed above the tab is not guarded. */
export function LeaveGuard(props: LeaveGuardProps): ReactElement | null {
  return useIsFocused() ? <FocusedLeaveGuard {...props} /> : null;
}

function FocusedLeaveGuard({ confirmLeave }: LeaveGuardProps): null {
  const navigation = useNavigation();
  const setGuard = useSetAtom(tabLeaveGuardAtom);

  useAndroidBackButton(() => confirmLeave(() => navigation.goBack()));

  useEffect(() => {
    setGuard({ confirmLeave });
    return () => setGuard(null);
  }, [confirmLeave, setGuard]);

  return null;
}
