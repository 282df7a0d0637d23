import type { LucideIcon } from "lucide-react-native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/ui/components/Card";
import { IconTile } from "@/ui/components/IconTile";
import { Text } from "@/ui/components/Text";
import { type ColorName, layout, spacing } from "@/ui/tokens";

type TopicCardProps = {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  /** One paragraph per line. */
  body: string;
  children?: ReactNode;
};

export function TopicCard({ icon, color, title, body, children }: TopicCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconTile icon={icon} color={color} />
        <Text role="heading" variant="subheading" style={layout.fill}>
          {title}
        </Text>
      </View>
      {body.split("\n").map(paragraph => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
      {children && <View>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
