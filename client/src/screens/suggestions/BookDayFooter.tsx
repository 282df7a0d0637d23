import type { BookPlanRequest, PlanDay } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmFooter } from "@/components/booking/ConfirmFooter";
import { canSaveItems } from "@/domain/plan/items";
import { isStillAvailable } from "@/domain/suggestions/alternatives";
import type { Planner } from "@/domain/suggestions/planner";
import { createBookPlanRequest } from "@/domain/suggestions/suggestedPlan";
import { useIsSignedIn } from "@/hooks/session";
import type { ConfirmFlow } from "@/hooks/useConfirmFlow";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import type { DayOption } from "./useSuggestedDays";

type BookDayFooterProps = {
  day: DayOption;
  savedDay: PlanDay;
  planner: Planner;
  flow: ConfirmFlow<BookPlanRequest>;
  disabled: boolean;
};

export function BookDayFooter({
  day: { items, stops },
  savedDay,
  planner,
  flow,
  disabled,
}: BookDayFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const count = stops.filter(stop => stop.request).length;
  const summary =
    count > 0
      ? { title: t("suggestions.book.count", { count }), subtitle: t("suggestions.book.payment") }
      : undefined;

  // Signing in is a step of its own, because the account's bookings may change the suggestions.
  if (!isSignedIn) {
    return (
      <Footer summary={summary}>
        <Button
          label={t("suggestions.book.signIn")}
          onPress={() => navigation.navigate("SignIn", { reason: "plan" })}
        />
      </Footer>
    );
  }

  const hasTakenStop = stops.some(stop => !isStillAvailable(planner, stop));
  const isBookable = !disabled && !hasTakenStop && stops.length > 0 && canSaveItems(items);

  return (
    <ConfirmFooter
      flow={flow}
      body={isBookable ? createBookPlanRequest(savedDay, items, stops) : null}
      label={t(count > 0 ? "suggestions.book.action" : "suggestions.book.save")}
      summary={summary}
      hint={hasTakenStop ? t("suggestions.book.replaceFirst") : undefined}
    />
  );
}
