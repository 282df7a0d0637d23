import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { Text } from "@/ui/components/Text";
import { spacing } from "@/ui/tokens";

type SettingsSectionProps = { title: string; hint: string; children: ReactNode };

export function SettingsSection({ title, hint, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View>
        <SectionHeader variant="subheading" title={title} />
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
