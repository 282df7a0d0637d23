import type { ReactElement } from "react";
import type { StayCriteria } from "@/domain/stay/stayRules";
import type { StaySearch } from "@/hooks/useStaySearch";
import { StayDatesSheet } from "./StayDatesSheet";
import { StayGuestsSheet } from "./StayGuestsSheet";

export type StaySheetName = "dates" | "guests";

type StaySheetProps = {
  /** The open sheet, if any. */
  name: StaySheetName | undefined;
  search: StaySearch;
  onChange(changes: StayCriteria): void;
  onClose(): void;
};

export function StaySheet({ name, search, ...handlers }: StaySheetProps): ReactElement | null {
  if (name === "dates") return <StayDatesSheet value={search.dates} {...handlers} />;
  if (name === "guests") return <StayGuestsSheet value={search.party} {...handlers} />;
  return null;
}
