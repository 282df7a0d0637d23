import { Group, Text } from "@mantine/core";
import type { StaffRoomType } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CardGrid, CardGridSkeleton } from "@/components/content/CardGrid";
import { ContentStatusBadge } from "@/components/content/ContentStatusBadge";
import { CardLink } from "@/components/content/links";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { VENUE_TYPE_STYLES } from "@/components/venueTypeStyles";
import { getRoomsPath } from "@/core/paths";
import { getContentStatus } from "@/domain/contentStatus";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";
import { useRoomTypesQuery } from "../roomQueries";
import { AddRoomTypeButton } from "./AddRoomTypeButton";
import { useHotel } from "./HotelGate";
import { NoRoomTypesState } from "./NoRoomTypesState";

export function RoomTypesPage(): ReactElement {
  const { t } = useTranslation();
  const hotel = useHotel();
  const query = useRoomTypesQuery(hotel.id);
  return (
    <>
      <PageHeader
        title={t("rooms.types.title")}
        description={hotel.name}
        backPath={getRoomsPath(hotel.id)}
        actions={<AddRoomTypeButton venueId={hotel.id} />}
      />
      <QueryView query={query} skeleton={<CardGridSkeleton />}>
        {roomTypes =>
          roomTypes.length === 0 ? (
            <NoRoomTypesState venueId={hotel.id} />
          ) : (
            <CardGrid>
              {roomTypes.map(roomType => (
                <RoomTypeCard key={roomType.id} roomType={roomType} />
              ))}
            </CardGrid>
          )
        }
      </QueryView>
    </>
  );
}

function RoomTypeCard({ roomType }: { roomType: StaffRoomType }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatPrice } = useFormatters();
  const { id, name, kind, photos, sizeM2, maxGuests, nightlyRate } = roomType;
  return (
    <CardLink id={id} name={name[locale]} photo={photos[0]} {...VENUE_TYPE_STYLES.hotel}>
      <Text size="sm" c="dimmed">
        {t(`catalogue.roomKinds.${kind}`)} · {sizeM2} m² ·{" "}
        {t("bookings.guestCount", { count: maxGuests })}
      </Text>
      <Group justify="space-between" gap="xs" mt={4}>
        <Text fw={600}>{formatPrice(nightlyRate)}</Text>
        <ContentStatusBadge status={getContentStatus(roomType)} />
      </Group>
    </CardLink>
  );
}
