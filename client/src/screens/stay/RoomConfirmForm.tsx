import type { Booking, RoomAvailability, StayBookingRequest } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { NoteField } from "@/components/booking/NoteField";
import { DiscardGuard } from "@/components/DiscardGuard";
import { QueryState } from "@/components/QueryState";
import { StaleDataBanner } from "@/components/StaleDataBanner";
import type { StayParams } from "@/domain/stay/stayRules";
import { useRoomTypeQuery } from "@/hooks/catalogue";
import type { StaySearch } from "@/hooks/useStaySearch";
import { FormScrollView } from "@/ui/components/FormScrollView";
import { RoomAlternatives } from "./RoomAlternatives";
import { StayConfirmFooter } from "./StayConfirmFooter";
import { StayReview, StayReviewSkeleton } from "./StayReview";
import { StaySearchState } from "./StaySearchState";
import { useRouteStaySearch } from "./useRouteStaySearch";

export type RoomConfirmParams = StayParams & { roomTypeId: string };

type RoomConfirmFormProps = {
  params: RoomConfirmParams;
  /** The stay that is being changed. */
  booking?: Booking;
};

function createRequest(
  { dates, party }: StaySearch,
  room: RoomAvailability | undefined,
  note: string,
): StayBookingRequest | null {
  if (!dates || !room) return null;
  return {
    kind: "room",
    refId: room.roomType.id,
    ...dates,
    guests: party.adults + party.children,
    children: party.children,
    note: note.trim() || null,
    expectedTotalPrice: room.totalPrice,
  };
}

export function RoomConfirmForm({ params, booking }: RoomConfirmFormProps): ReactElement {
  const search = useRouteStaySearch(params);
  const roomTypeQuery = useRoomTypeQuery(params.roomTypeId);
  const savedNote = booking?.note ?? "";
  const [note, setNote] = useState(savedNote);
  const room = search.query.data?.find(({ roomType }) => roomType.id === params.roomTypeId);
  const request = createRequest(search, room, note);
  const skeleton = <StayReviewSkeleton />;

  function renderContent(freeRooms: RoomAvailability[]): ReactElement {
    if (!room || !request) return <RoomAlternatives rooms={freeRooms} search={search} />;

    return (
      <QueryState query={roomTypeQuery} skeleton={skeleton}>
        {({ hotel }) => (
          <FormScrollView>
            <StaleDataBanner query={search.query} />
            <StayReview room={room} hotel={hotel} request={request} booking={booking} />
            <NoteField kind="room" value={note} onChange={setNote} />
          </FormScrollView>
        )}
      </QueryState>
    );
  }

  return (
    <>
      <StaySearchState search={search} skeleton={skeleton}>
        {renderContent}
      </StaySearchState>
      {search.query.data && <StayConfirmFooter request={request} booking={booking} />}
      <DiscardGuard hasUnsentText={note.trim() !== savedNote} />
    </>
  );
}
