import type { RoomType } from "@meltem/api-client";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useStayFormatters } from "@/hooks/formatters";
import { Icon } from "@/ui/components/Icon";
import { Text } from "@/ui/components/Text";
import { Touchable } from "@/ui/components/Touchable";
import { joinLabels } from "@/ui/joinLabels";
import { RoomSummary } from "./RoomSummary";

type RoomRowProps = { roomType: RoomType; priceLabel: string; onPress(): void };

export function RoomRow({ roomType, priceLabel, onPress }: RoomRowProps): ReactElement {
  const { formatRoomFacts } = useStayFormatters();

  return (
    <Touchable
      aria-label={joinLabels(roomType.name, formatRoomFacts(roomType), priceLabel)}
      onPress={() => onPress()}
    >
      <RoomSummary
        roomType={roomType}
        trailing={<Icon icon={ChevronRight} color="textSecondary" />}
      >
        <Text variant="label">{priceLabel}</Text>
      </RoomSummary>
    </Touchable>
  );
}
