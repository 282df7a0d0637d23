import type {
  Booking,
  HotelDetails,
  RoomAvailability,
  StayBookingRequest,
} from "@meltem/api-client";
import Hourglass from "lucide-react-native/icons/hourglass";
import LogIn from "lucide-react-native/icons/log-in";
import LogOut from "lucide-react-native/icons/log-out";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DeadlineNotice } from "@/components/booking/DeadlineNotice";
import { NightlyRates } from "@/components/stay/NightlyRates";
import { RoomSummary } from "@/components/stay/RoomSummary";
import { getStayChangeKind } from "@/domain/stay/stayRules";
import { createInstant } from "@/domain/time";
import { useBookingFormatters, useFormatters } from "@/hooks/formatters";
import { Divider } from "@/ui/components/Divider";
import { FactRow } from "@/ui/components/FactRow";
import { Notice } from "@/ui/components/Notice";
import { Skeleton } from "@/ui/components/Skeleton";
import { layout, radii } from "@/ui/tokens";

type StayReviewProps = {
  room: RoomAvailability;
  hotel: HotelDetails;
  request: StayBookingRequest;
  /** The stay that is being changed. */
  booking: Booking | undefined;
};

/** Everything that the visitor agrees to. Its parent sets the gap between the parts. */
export function StayReview({ room, hotel, request, booking }: StayReviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { formatParty, formatSchedule } = useBookingFormatters();
  const { checkIn, checkOut, guests, children = 0 } = request;
  const startAt = createInstant(checkIn, hotel.checkInTime);
  // A confirmed stay keeps its own deadline until the hotel accepts the later dates.
  const keepsDeadline = booking?.status === "confirmed" && new Date(booking.startAt) < startAt;

  function describeHotelApproval(): string | undefined {
    if (booking?.status !== "confirmed") return t("stay.confirm.hotelConfirms");
    if (getStayChangeKind(booking, request) !== "request") return undefined;
    const message = t("stay.confirm.hotelAccepts", { dates: formatSchedule(booking) });
    return booking.changeRequest ? `${message} ${t("stay.confirm.replacesRequest")}` : message;
  }
  const approvalMessage = describeHotelApproval();

  return (
    <>
      <RoomSummary roomType={room.roomType} />
      <View>
        <FactRow
          icon={LogIn}
          label={t("bookings.ticket.checkIn")}
          value={t("stay.confirm.checkIn", {
            date: formatLongDate(checkIn),
            time: hotel.checkInTime,
          })}
        />
        <FactRow
          icon={LogOut}
          label={t("bookings.ticket.checkOut")}
          value={t("stay.confirm.checkOut", {
            date: formatLongDate(checkOut),
            time: hotel.checkOutTime,
          })}
        />
        <FactRow
          icon={Users}
          label={t("stay.guests.label")}
          value={formatParty({ guests, children })}
        />
      </View>
      <Divider />
      <NightlyRates nights={room.nights} totalPrice={room.totalPrice} />
      {approvalMessage && <Notice tone="neutral" icon={Hourglass} message={approvalMessage} />}
      <DeadlineNotice kind="room" startAt={keepsDeadline ? booking.startAt : startAt} />
    </>
  );
}

export function StayReviewSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={layout.content}>
      <View style={layout.row}>
        <Skeleton width={88} height={88} radius={radii.control} />
        <Skeleton width="50%" />
      </View>
      <Skeleton width="70%" height={36} />
      <Skeleton width="70%" height={36} />
      <Skeleton width="45%" height={36} />
      <Skeleton height={96} radius={radii.control} />
    </View>
  );
}
