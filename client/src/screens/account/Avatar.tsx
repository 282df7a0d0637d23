import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { colors, radii } from "@/ui/tokens";

export const AVATAR_SIZE = 72;

/** In the case typed: the name's language is unknown, and Turkish capitalises "i" differently. */
function getInitials(name: string): string {
  const [first = "", ...others] = name.split(/\s+/).map(([initial = ""]) => initial);
  return first + (others.at(-1) ?? "");
}

export function Avatar({ name }: { name: string | undefined }): ReactElement {
  return (
    <View aria-hidden style={styles.circle}>
      {name ? (
        <Text variant="title" color="textInverse" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon icon={UserRound} color="textInverse" size={30} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
});
