import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { joinLabels } from "../joinLabels";
import { colors, radii, sizes, spacing, type Tone, tones } from "../tokens";
import { type Action, Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Notice({
  message,
  title,
  tone = "info",
  icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const isAlert = tone === "warning" || tone === "danger";
  useAnnouncement(isAlert ? joinLabels(title, message) : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <View accessible role={isAlert ? "alert" : undefined} style={styles.row}>
        <Icon icon={icon} color={foreground} />
        <View style={styles.text}>
          {title ? (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </View>
      </View>
      {action && <Button {...action} compact variant="surface" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  action: { alignSelf: "flex-start", marginLeft: sizes.icon + spacing.md },
});
