import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/ui/components/IconButton";
import { Text } from "@/ui/components/Text";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { layout } from "@/ui/tokens";

type PinHeadingProps = {
  leading: ReactNode;
  title: string;
  onClose: () => void;
  children?: ReactNode;
};

export function PinHeading({ leading, title, onClose, children }: PinHeadingProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <View style={layout.row}>
      {leading}
      <View style={styles.text}>
        <Text role="heading" variant="titleSmall">
          {title}
        </Text>
        {children}
      </View>
      <IconButton icon={X} aria-label={t("common.close")} onPress={onClose} style={styles.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  close: { alignSelf: "flex-start" },
});
