import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon } from "@/ui/components/Icon";
import { Touchable } from "@/ui/components/Touchable";
import { type ColorName, colors, radii, shadows, sizes } from "@/ui/tokens";

type MapButtonProps = {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  loading?: boolean;
  onPress: () => void;
};

/** A round button that floats over the map. */
export function MapButton({
  icon,
  label,
  color,
  loading = false,
  onPress,
}: MapButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      onPress={() => onPress()}
      style={styles.button}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.control,
    width: sizes.field,
    height: sizes.field,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
