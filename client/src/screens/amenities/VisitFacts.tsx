import DoorOpen from "lucide-react-native/icons/door-open";
import PawPrint from "lucide-react-native/icons/paw-print";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { colors, layout, radii, spacing } from "@/ui/tokens";

const FACTS = [
  { name: "freeAdmission", icon: DoorOpen },
  { name: "petsWelcome", icon: PawPrint },
] as const;

export function VisitFacts(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.facts}>
      {FACTS.map(({ name, icon }) => (
        <View key={name} style={styles.fact}>
          <Icon icon={icon} color="success" />
          <Text variant="labelSmall" color="success" style={styles.text}>
            {t(`amenities.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  fact: {
    ...layout.row,
    flexGrow: 1,
    flexShrink: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.successSoft,
  },
  text: { flexShrink: 1 },
});
