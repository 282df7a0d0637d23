import type { Booking } from "@meltem/api-client";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { NoteField } from "@/components/booking/NoteField";
import { MutationNotice } from "@/components/MutationNotice";
import { isNoteEditable, isNoteValid } from "@/domain/bookings/bookingRules";
import { useUpdateBookingMutation } from "@/hooks/bookings";
import { useIsOffline } from "@/hooks/useIsOffline";
import { useNow } from "@/hooks/useNow";
import { Button } from "@/ui/components/Button";
import { FactRow } from "@/ui/components/FactRow";
import { Sheet } from "@/ui/components/Sheet";
import { showToast } from "@/ui/showToast";

/** The visitor's note, and until the booking starts, the sheet that edits it. */
export function NoteRow({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const isEditable = isNoteEditable(booking, useNow());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!booking.note && !isEditable) return null;

  return (
    <>
      <FactRow
        icon={MessageSquareText}
        label={t("bookings.note.title")}
        value={booking.note ?? t("bookings.note.add")}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      <NoteSheet booking={booking} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

type NoteSheetProps = { booking: Booking; visible: boolean; onClose(): void };

// The form outlives the open sheet, so closing it by mistake keeps the draft.
function NoteSheet({ booking, visible, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const mutation = useUpdateBookingMutation(booking.id);
  const { control, handleSubmit } = useForm({ values: { note: booking.note ?? "" } });

  function handleSuccess(): void {
    onClose();
    showToast({ message: t("bookings.note.saved") });
  }

  const saveNote = handleSubmit(({ note }) =>
    mutation.mutate({ note: note.trim() || null }, { onSuccess: handleSuccess }),
  );

  return (
    <Sheet
      visible={visible}
      title={t("bookings.note.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={
        <Button
          label={t("common.save")}
          loading={mutation.isPending}
          disabled={isOffline}
          onPress={saveNote}
        />
      }
    >
      <Controller
        control={control}
        name="note"
        rules={{ validate: isNoteValid }}
        render={({ field }) => (
          <NoteField kind={booking.kind} value={field.value} onChange={field.onChange} />
        )}
      />
      <MutationNotice error={mutation.error} onRetry={saveNote} />
    </Sheet>
  );
}
