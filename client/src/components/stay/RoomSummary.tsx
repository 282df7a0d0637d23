import type { RoomType } from "@meltem/api-client";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStayFormatters } from "@/hooks/formatters";
import { useResolvePhoto } from "@/hooks/useResolvePhoto";
import { Picture } from "@/ui/components/Picture";
import { TextPair } from "@/ui/components/TextPair";
import { layout, radii } from "@/ui/tokens";

type RoomSummaryProps = {
  roomType: RoomType;
  /** A line under the room's facts. */
  children?: ReactNode;
  trailing?: ReactNode;
};

export function RoomSummary({ roomType, children, trailing }: RoomSummaryProps): ReactElement {
  const resolvePhoto = useResolvePhoto();
  const { formatRoomFacts } = useStayFormatters();

  return (
    <View style={layout.row}>
      <Picture {...resolvePhoto(roomType.photos[0])} style={styles.thumbnail} />
      <View style={layout.fill}>
        <TextPair title={roomType.name} subtitle={formatRoomFacts(roomType)} />
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 88, height: 88, borderRadius: radii.control },
});
