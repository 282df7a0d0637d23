import type { Venue } from "@meltem/api-client";
import { useAtom } from "jotai";
import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { savedVenueIdsAtom } from "@/state/savedVenues";
import { IconButton } from "@/ui/components/IconButton";

type SaveVenueButtonProps = { venue: Venue; style?: StyleProp<ViewStyle> };

export function SaveVenueButton({ venue, style }: SaveVenueButtonProps): ReactElement {
  const { t } = useTranslation();
  const [savedIds, setSavedIds] = useAtom(savedVenueIdsAtom);
  const isSaved = savedIds.includes(venue.id);

  function toggleSaved(): void {
    setSavedIds(isSaved ? savedIds.filter(id => id !== venue.id) : [venue.id, ...savedIds]);
  }

  return (
    <IconButton
      icon={Heart}
      aria-label={t(isSaved ? "venue.unsave" : "venue.save", { name: venue.name })}
      variant="surface"
      color={isSaved ? "danger" : "text"}
      filled={isSaved}
      onPress={toggleSaved}
      style={style}
    />
  );
}
