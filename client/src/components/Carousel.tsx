import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { Skeleton } from "@/ui/components/Skeleton";
import { layout, radii, spacing, typography } from "@/ui/tokens";

type CarouselProps<Item> = { items: Item[]; renderCard(item: Item): ReactElement };

const CARD_WIDTH = 272;
const CARD_GAP = spacing.md;

/** A row of equally tall cards. It scrolls from edge to edge, over its parent's gutters. */
export function Carousel<Item extends { id: string }>({
  items,
  renderCard,
}: CarouselProps<Item>): ReactElement {
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const width = items.length === 1 ? contentWidth : CARD_WIDTH;

  return (
    <FlatList
      horizontal
      data={items}
      renderItem={({ item }) => <View style={{ width }}>{renderCard(item)}</View>}
      initialNumToRender={3}
      showsHorizontalScrollIndicator={false}
      snapToInterval={width + CARD_GAP}
      decelerationRate="fast"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

export function CarouselSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      <Skeleton width="35%" height={typography.heading.lineHeight} />
      <View style={layout.row}>
        <Skeleton width={CARD_WIDTH} height={210} radius={radii.card} />
        <Skeleton width={CARD_WIDTH} height={210} radius={radii.card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the list from clipping the cards' shadows.
  list: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.md },
  content: { gap: CARD_GAP, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  skeleton: { gap: spacing.md, marginRight: -spacing.gutter, overflow: "hidden" },
});
