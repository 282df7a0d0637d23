import type { RoomAvailability } from "@meltem/api-client";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { QueryState } from "@/components/QueryState";
import { layout } from "@/ui/tokens";
import { ChangeDatesPrompt } from "./ChangeDatesPrompt";
import type { RouteStaySearch } from "./useRouteStaySearch";

type StaySearchStateProps = {
  search: RouteStaySearch;
  skeleton: ReactNode;
  children(rooms: RoomAvailability[]): ReactNode;
};

/** `QueryState` for a room search. It asks for dates while they are missing or invalid. */
export function StaySearchState({ search, ...props }: StaySearchStateProps): ReactElement {
  const { t } = useTranslation();
  const { dates, datesError, query } = search;

  if (dates && !datesError) return <QueryState query={query} {...props} />;
  return (
    <ScrollView contentContainerStyle={layout.content}>
      <ChangeDatesPrompt
        search={search}
        title={t(datesError ? "stay.dates.invalidTitle" : "stay.dates.missingTitle")}
        message={datesError ?? t("stay.dates.missingMessage")}
      />
    </ScrollView>
  );
}
