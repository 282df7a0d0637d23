import { subMinutes } from "date-fns/subMinutes";
import type { Locale } from "../database/schema/columns.js";
import { toPhoto } from "../photos/photo.mapper.js";
import type { BookingDetails } from "./booking-details.repository.js";
import { getModifiableUntil } from "./rules/booking-status.js";
import type { Booking, BookingChangeRequest } from "./bookings.schemas.js";
import type { StaffBooking } from "./staff/staff-bookings.schemas.js";

export function toBooking(details: BookingDetails, locale: Locale): Booking {
  const { booking, venue, roomType, event } = details;
  const cover = roomType?.photos[0] ?? event?.photos[0] ?? venue.photos[0];
  const boat = event?.boat ?? null;
  return {
    id: booking.id,
    userId: booking.userId,
    code: booking.code,
    kind: booking.kind,
    refId: booking.refId,
    status: booking.status,
    statusReason: booking.statusReason,
    cancelledByStaff: details.cancelledByStaff,
    startAt: booking.startAt.toISOString(),
    endAt: booking.endAt.toISOString(),
    serviceDate: booking.serviceDate,
    modifiableUntil: getModifiableUntil(booking).toISOString(),
    guests: booking.guests,
    children: booking.children,
    childAges: booking.childAges,
    note: booking.note,
    title: (roomType?.name ?? event?.title ?? venue.name)[locale],
    photo: cover ? toPhoto(cover) : null,
    venueId: booking.venueId,
    venueName: venue.name[locale],
    venueLocationName: venue.locationName[locale],
    venuePhone: venue.phone,
    meal: details.meal,
    checkIn: booking.checkIn,
    checkOut: booking.checkOut,
    nights: booking.nights ?? [],
    totalPrice: booking.totalPrice,
    changeRequest: toChangeRequest(details, locale),
    eventId: event?.id ?? null,
    eventCategory: event?.category ?? null,
    priceNote: event?.priceNote[locale] ?? null,
    boat,
    boardingAt: boat && subMinutes(booking.startAt, boat.boardingMinutes).toISOString(),
    checkedInAt: booking.checkedInAt?.toISOString() ?? null,
    createdAt: booking.createdAt.toISOString(),
    updatedAt: booking.updatedAt.toISOString(),
  };
}

export function toStaffBooking(details: BookingDetails, locale: Locale): StaffBooking {
  const { booking, account } = details;
  return {
    ...toBooking(details, locale),
    guestName: account?.name ?? booking.guestName,
    guestPhone: account?.phone ?? booking.guestPhone,
    guestEmail: account?.email ?? null,
    source: booking.guestName === null && booking.guestErasedAt === null ? "app" : "phone",
    version: booking.version,
  };
}

function toChangeRequest(
  { changeRequest, requestedRoomTypeName }: BookingDetails,
  locale: Locale,
): BookingChangeRequest | null {
  if (!changeRequest || !requestedRoomTypeName) {
    return null;
  }
  return {
    refId: changeRequest.roomTypeId,
    title: requestedRoomTypeName[locale],
    checkIn: changeRequest.checkIn,
    checkOut: changeRequest.checkOut,
    nights: changeRequest.nights,
    totalPrice: changeRequest.totalPrice,
    guests: changeRequest.guests,
    children: changeRequest.children,
    createdAt: changeRequest.createdAt.toISOString(),
  };
}
