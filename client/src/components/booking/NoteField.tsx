import type { BookingKind } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isNoteValid } from "@/domain/bookings/bookingRules";
import { useDestinationQuery } from "@/hooks/catalogue";
import { TextField } from "@/ui/components/TextField";

type NoteFieldProps = { kind: BookingKind; value: string; onChange(note: string): void };

export function NoteField({ kind, value, onChange }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const limits = useDestinationQuery().data?.limits;

  return (
    <TextField
      multiline
      label={t("bookings.note.label", { context: kind })}
      placeholder={t("bookings.note.placeholder", { context: kind })}
      value={value}
      characterLimit={limits?.maxNoteLength}
      error={isNoteValid(value) ? undefined : t("bookings.note.tooLong")}
      onChangeText={onChange}
    />
  );
}
