import type { LucideIcon } from "lucide-react-native";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AMENITY_ICONS } from "@/components/poiStyles";
import { OpeningBadge } from "@/components/venue/OpeningBadge";
import type { SearchEntry } from "@/domain/search/searchEntries";
import { hasListedOpeningStatus } from "@/domain/venues/venueLabels";
import { useOpeningLabels } from "@/hooks/useOpeningLabels";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { IconTile } from "@/ui/components/IconTile";
import { Picture } from "@/ui/components/Picture";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { layout, radii, spacing } from "@/ui/tokens";

type SearchResultRowProps = { entry: SearchEntry; onPress(): void };

const THUMBNAIL_SIZE = 56;

/** Undefined for the kinds that have a photo. */
function getIcon(entry: SearchEntry): LucideIcon | undefined {
  if (entry.kind === "amenity") return AMENITY_ICONS[entry.amenity.kind];
  return entry.kind === "arrival" ? Navigation : undefined;
}

export function SearchResultRow({ entry, onPress }: SearchResultRowProps): ReactElement {
  const resolvePhoto = useResolvePhoto();
  const icon = getIcon(entry);
  const hasStatus = entry.kind === "venue" && hasListedOpeningStatus(entry.venue);
  const opening = useOpeningLabels(hasStatus ? entry.venue : undefined);

  return (
    <Touchable
      aria-label={joinLabels(entry.title, entry.subtitle, opening?.label)}
      onPress={onPress}
      style={styles.row}
    >
      {icon ? (
        <IconTile icon={icon} size={THUMBNAIL_SIZE} />
      ) : (
        <Picture {...resolvePhoto(entry.photo)} style={styles.thumbnail} />
      )}
      <View style={layout.fill}>
        <View style={styles.titleLine}>
          <Text variant="subheading" style={styles.title}>
            {entry.title}
          </Text>
          <OpeningBadge opening={opening} />
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {entry.subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.card },
  titleLine: { ...layout.wrap, justifyContent: "space-between" },
  title: { flexShrink: 1 },
});
