import type { Programme } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { ProgrammeCard } from "@/components/event/ProgrammeCard";
import { spacing } from "@/ui/tokens";

const CARD_WIDTH = 264;

export function ProgrammeCarousel({ programmes }: { programmes: Programme[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      aria-label={t("events.programme.list")}
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + spacing.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {programmes.map(programme => (
        <ProgrammeCard key={programme.id} programme={programme} style={styles.card} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the cards' shadows, and the margin takes it back.
  carousel: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
  card: { flexGrow: 1, width: CARD_WIDTH },
});
