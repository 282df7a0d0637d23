import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconTile } from "@/ui/components/IconTile";
import { TextPair } from "@/ui/components/TextPair";
import { useAnnouncement } from "@/ui/hooks/useAnnouncement";
import { layout, sizes } from "@/ui/tokens";

type PanelHeadingProps = { icon: LucideIcon; title: string; message: string };

export function PanelHeading({ icon, title, message }: PanelHeadingProps): ReactElement {
  useAnnouncement(title);

  return (
    <View accessible style={layout.row}>
      <IconTile icon={icon} size={sizes.field} />
      <TextPair title={title} subtitle={message} variant="heading" />
    </View>
  );
}
