import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { spacing } from "@/ui/tokens";

type HomeSectionProps = { title: string; onSeeAll?: () => void; children: ReactNode };

export function HomeSection({ title, onSeeAll, children }: HomeSectionProps): ReactElement {
  const { t } = useTranslation();
  const action = onSeeAll && {
    label: t("common.seeAll"),
    "aria-label": t("home.seeAllOf", { title }),
    onPress: onSeeAll,
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
