import type { LucideIcon } from "lucide-react-native";
import ListCheck from "lucide-react-native/icons/list-check";
import ListPlus from "lucide-react-native/icons/list-plus";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getFirstPlanDate, getPlanDay } from "@/domain/plan/dates";
import { getTargetDate, isTargetPlanned, type PlanTarget } from "@/domain/plan/target";
import { useOpenPlan } from "@/hooks/navigation";
import { usePlanQuery } from "@/hooks/plan";
import { useIsSignedIn } from "@/hooks/session";
import { useNow } from "@/hooks/useNow";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import type { Action } from "@/ui/components/Button";
import { AddToPlanSheet } from "./AddToPlanSheet";

type PlanAction = Action & { icon: LucideIcon };

type AddToPlanProps = {
  target: PlanTarget;
  /** Renders the control, such as an `ActionTile` or a `Button`. */
  children(action: PlanAction): ReactNode;
};

/** "Add to plan", or "View in plan" for a booking or a session that is in it already. */
export function AddToPlan({ target, children }: AddToPlanProps): ReactElement | null {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn("plan");
  const openPlan = useOpenPlan();
  const days = usePlanQuery().data ?? [];
  const firstPlanDate = getFirstPlanDate(useNow());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A stay in progress belongs to its check-in day, which can no longer be planned.
  if (!("venue" in target) && getTargetDate(target) < firstPlanDate) return null;

  function getAction(): PlanAction {
    if (!("venue" in target)) {
      const { date, items } = getPlanDay(days, getTargetDate(target));
      if (isTargetPlanned(target, items)) {
        return { label: t("plan.viewInPlan"), icon: ListCheck, onPress: () => openPlan(date) };
      }
    }
    return {
      label: t("plan.addToPlan"),
      icon: ListPlus,
      onPress: () => requireSignIn(() => setIsSheetOpen(true)),
    };
  }

  return (
    <>
      {children(getAction())}
      {isSheetOpen && isSignedIn && (
        <AddToPlanSheet target={target} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
