import { SimpleGrid } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { StaffOrigin } from "@meltem/api-client";
import { zStaffOrigin } from "@meltem/api-client/zod";
import type { ReactElement, SyntheticEvent } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/forms/FormDialog";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { EMPTY_TEXT } from "@/forms/localizedText";
import { CoordinateFields } from "@/forms/location/CoordinateFields";
import type { PositionValues } from "@/forms/location/LocationPicker";
import { NumberField, type NumberValue } from "@/forms/ParsedInputs";
import { validateRequest } from "@/forms/validation";

interface OriginValues extends PositionValues, Pick<StaffOrigin, "name"> {
  roadDistanceKm: NumberValue;
  drivingMinutes: NumberValue;
}

const EMPTY_ORIGIN: OriginValues = {
  name: EMPTY_TEXT,
  lat: null,
  lon: null,
  roadDistanceKm: null,
  drivingMinutes: null,
};

interface OriginDialogProps {
  origin: StaffOrigin | undefined;
  onApply: (origin: StaffOrigin) => void;
  onClose: () => void;
}

/** Sends no request: the origin is saved with the rest of the page. */
export function OriginDialog({ origin, onApply, onClose }: OriginDialogProps): ReactElement {
  const { t } = useTranslation();
  const fields = useForm<OriginValues>({ name: "origin", initialValues: origin ?? EMPTY_ORIGIN });

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    event.stopPropagation();
    const result = validateRequest(zStaffOrigin, fields.values, t);
    if (result.isValid) {
      onApply(result.request);
      onClose();
    } else {
      fields.setErrors(result.errors);
    }
  }

  return (
    <FormDialog
      title={origin ? t("destination.origins.edit") : t("destination.origins.add")}
      submitLabel={t("destination.origins.apply")}
      form={{
        isSubmitting: false,
        errorMessage: null,
        staleReview: null,
        hasChanges: fields.isDirty,
        handleSubmit,
      }}
      onClose={onClose}
    >
      <LocalizedTextInput form={fields} path="name" label={t("content.name")} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <CoordinateFields form={fields} onPastePair={fields.setValues} />
        <NumberField
          label={t("destination.origins.roadDistanceKm")}
          {...fields.getInputProps("roadDistanceKm")}
        />
        <NumberField
          label={t("destination.origins.drivingMinutes")}
          {...fields.getInputProps("drivingMinutes")}
        />
      </SimpleGrid>
    </FormDialog>
  );
}
