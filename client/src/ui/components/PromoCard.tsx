import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { joinLabels } from "../joinLabels";
import { colors, layout, radii, sizes } from "../tokens";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

type PromoCardProps = {
  title: string;
  message: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** A blue card that leads into a feature. */
export function PromoCard({ title, message, onPress, style }: PromoCardProps): ReactElement {
  return (
    <Card aria-label={joinLabels(title, message)} onPress={onPress} style={[styles.card, style]}>
      <View style={layout.fill}>
        <Text variant="subheading" color="textInverse">
          {title}
        </Text>
        <Text variant="caption" color="textInverse">
          {message}
        </Text>
      </View>
      <View style={styles.arrow}>
        <Icon icon={ArrowRight} color="accent" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, backgroundColor: colors.accent },
  arrow: {
    padding: (sizes.iconButton - sizes.icon) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
