import type { Booking, BookingLimits, SeatBookingRequest, Venue } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BookingFooter } from "@/components/booking/BookingFooter";
import { DeadlineNotice } from "@/components/booking/DeadlineNotice";
import { NoteField } from "@/components/booking/NoteField";
import { DateStripPicker } from "@/components/DateStripPicker";
import { DiscardGuard } from "@/components/DiscardGuard";
import { useBookingFormatters, useFormatters } from "@/hooks/formatters";
import { FormScrollView } from "@/ui/components/FormScrollView";
import { SegmentedControl } from "@/ui/components/SegmentedControl";
import { Stepper } from "@/ui/components/Stepper";
import { Text } from "@/ui/components/Text";
import { SlotPicker } from "./SlotPicker";
import { type TableChoices, useTableSelection } from "./useTableSelection";

type TableBookingFormProps = {
  venue: Venue;
  limits: BookingLimits;
  initialChoices: TableChoices;
  /** The booking that is being changed. */
  booking: Booking | undefined;
};

export function TableBookingForm({ booking, ...options }: TableBookingFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { formatOvernight } = useBookingFormatters();
  const savedNote = booking?.note ?? "";
  const [note, setNote] = useState(savedNote);
  const [childCount, setChildCount] = useState(booking?.children ?? 0);
  const selection = useTableSelection({ ...options, bookingId: booking?.id });
  const { search, meals, meal, slot, updateChoices } = selection;
  const { maxTablePartySize } = options.limits;
  const children = Math.min(childCount, search.partySize - 1);

  function createRequest(): SeatBookingRequest | null {
    if (!slot) return null;
    const guests = search.partySize;
    return { kind: "table", refId: slot.id, guests, children, note: note.trim() || null };
  }

  const prompt = t(
    selection.isChosenSlotUnavailable ? "tables.pickAnotherTime" : "tables.pickTime",
  );
  const summary = {
    title: slot ? formatDateTime(slot.startsAt) : prompt,
    subtitle: t("tables.summary", { meal: t(`catalogue.meals.${meal}`), guests: search.partySize }),
  };

  return (
    <>
      <FormScrollView>
        <DateStripPicker
          {...selection.dateRange}
          value={search.date}
          onChange={date => updateChoices({ date, slotId: undefined })}
        />
        <Stepper
          label={t("tables.guests")}
          hint={t("tables.maxGuests", { max: maxTablePartySize })}
          value={search.partySize}
          min={1}
          max={maxTablePartySize}
          decrementLabel={t("tables.removeGuest")}
          incrementLabel={t("tables.addGuest")}
          onChange={partySize => updateChoices({ partySize })}
        />
        {/* Only a suggested day or staff can have put children on a table booking. */}
        {booking && booking.children > 0 && (
          <Stepper
            label={t("events.party.children")}
            hint={t("tables.childrenHint")}
            value={children}
            min={0}
            max={search.partySize - 1}
            decrementLabel={t("events.party.removeChild")}
            incrementLabel={t("events.party.addChild")}
            onChange={setChildCount}
          />
        )}
        {meals.length > 1 ? (
          <SegmentedControl
            options={meals.map(value => ({ value, label: t(`tables.mealTabs.${value}`) }))}
            value={meal}
            onChange={value => updateChoices({ meal: value, slotId: undefined })}
          />
        ) : (
          <Text role="heading" variant="label">
            {t(`catalogue.meals.${meal}`)}
          </Text>
        )}
        <SlotPicker selection={selection} />
        {slot && <DeadlineNotice kind="table" startAt={slot.startsAt} />}
        <NoteField kind="table" value={note} onChange={setNote} />
      </FormScrollView>
      <BookingFooter
        request={createRequest()}
        bookingId={booking?.id}
        summary={summary}
        hint={slot && formatOvernight(slot.date, slot.startsAt)}
      />
      <DiscardGuard hasUnsentText={note.trim() !== savedNote} />
    </>
  );
}
