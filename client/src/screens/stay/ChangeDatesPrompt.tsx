import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StayDatesSheet } from "@/components/stay/StayDatesSheet";
import type { Action } from "@/ui/components/Button";
import { EmptyState } from "@/ui/components/EmptyState";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { illustrations } from "@/ui/tokens";
import type { RouteStaySearch } from "./useRouteStaySearch";

type ChangeDatesPromptProps = {
  search: RouteStaySearch;
  title: string;
  message: string;
  secondaryAction?: Action;
};

/** The empty state for a search that needs other dates. */
export function ChangeDatesPrompt({ search, ...props }: ChangeDatesPromptProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(search.dates ? "stay.dates.change" : "stay.dates.choose");
  useAnnouncement(props.title);

  return (
    <>
      <EmptyState
        {...props}
        picture={illustrations.emptyBookings}
        action={{ label, onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && (
        <StayDatesSheet
          value={search.dates}
          onChange={search.updateCriteria}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
