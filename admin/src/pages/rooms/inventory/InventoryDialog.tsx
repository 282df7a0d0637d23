import { Select } from "@mantine/core";
import { type RoomInventory, updateRoomInventory } from "@meltem/api-client";
import { zUpdateRoomInventoryRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DateRange, listRangeDates } from "@/domain/dates";
import { WEEKDAYS } from "@/domain/time";
import { FormDialog } from "@/forms/FormDialog";
import { createMoneySchema } from "@/forms/MoneyField";
import { RecurrenceFields } from "@/forms/RecurrenceFields";
import { type ApiForm, useApiForm } from "@/forms/useApiForm";
import { useLocale } from "@/hooks/useLocale";
import { useInventoryQuery } from "../roomQueries";
import { type InventoryValues, NO_CHANGES, toInventoryRequest } from "./inventoryValues";
import { NightFields } from "./NightFields";

const MAX_RANGE_DAYS = 730;

interface InventoryDialogProps {
  venueId: string;
  /** The room type and the dates that the form starts with. */
  row: RoomInventory;
  range: DateRange;
  onClose: () => void;
}

export function InventoryDialog({
  venueId,
  row,
  range,
  onClose,
}: InventoryDialogProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const form: ApiForm<InventoryValues> = useApiForm({
    schema: zUpdateRoomInventoryRequest
      .extend({ rate: createMoneySchema(locale, t).nullish() })
      .refine(({ capacity, rate }) => capacity !== undefined || rate !== undefined, {
        path: ["capacity"],
        message: t("rooms.edit.noChanges"),
      }),
    initialValues: toValues(row, { ...range, weekdays: WEEKDAYS }),
    toRequest: toInventoryRequest,
    sendRequest: body =>
      updateRoomInventory({ path: { roomTypeId: form.values.roomTypeId }, body }),
    versioning: {
      loadLatest: async () =>
        (await query.refetch({ throwOnError: true })).data?.find(isSelectedRow),
      toValues: latestRow => toValues(latestRow, form.getValues()),
    },
    successMessage: t("forms.saved"),
    onSuccess: onClose,
  });
  const query = useInventoryQuery(venueId, form.values);
  const rows = query.data ?? [row];
  const { nights, nightlyRate } = rows.find(isSelectedRow) ?? row;
  const dates = new Set(listRangeDates(form.values, form.values.weekdays));

  function isSelectedRow({ roomTypeId }: RoomInventory): boolean {
    return roomTypeId === form.values.roomTypeId;
  }

  function selectRoomType(roomTypeId: string | null): void {
    const nextRow = rows.find(candidate => candidate.roomTypeId === roomTypeId);
    if (!nextRow) return;
    const target = { roomTypeId: nextRow.roomTypeId, version: nextRow.version };
    // A stale save keeps every edited value, so `version` must not count as one.
    form.setInitialValues({ ...form.getInitialValues(), ...target });
    form.setValues(target);
  }

  return (
    <FormDialog
      title={t("rooms.edit.title")}
      form={form}
      submitLabel={t("rooms.edit.submit", { count: dates.size })}
      onClose={onClose}
    >
      <Select
        label={t("rooms.edit.roomType")}
        data={rows.map(({ roomTypeId, name }) => ({ value: roomTypeId, label: name[locale] }))}
        value={form.values.roomTypeId}
        onChange={selectRoomType}
      />
      <RecurrenceFields
        form={form}
        startLabel={t("rooms.edit.firstNight")}
        endLabel={t("rooms.edit.lastNight")}
        maxRangeDays={MAX_RANGE_DAYS}
      />
      <NightFields
        form={form}
        nights={nights.filter(night => dates.has(night.date))}
        standardRate={nightlyRate}
      />
    </FormDialog>
  );
}

function toValues(
  { roomTypeId, version }: RoomInventory,
  { startDate, endDate, weekdays }: DateRange & { weekdays: number[] },
): InventoryValues {
  return { ...NO_CHANGES, roomTypeId, startDate, endDate, weekdays, version };
}
