import { Checkbox, SimpleGrid } from "@mantine/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { WEEKDAYS } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";

interface CopyHoursDialogProps {
  sourceWeekday: number;
  onCopy: (targetWeekdays: number[]) => void;
  onClose: () => void;
}

export function CopyHoursDialog({
  sourceWeekday,
  onCopy,
  onClose,
}: CopyHoursDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const otherWeekdays = WEEKDAYS.filter(weekday => weekday !== sourceWeekday);
  const [selection, setSelection] = useState(otherWeekdays.map(String));
  return (
    <ConfirmDialog
      title={t("venues.hours.copy.title", { weekday: formatWeekday(sourceWeekday) })}
      confirmLabel={t("venues.hours.copy.confirm")}
      onConfirm={() => {
        onCopy(selection.map(Number));
        onClose();
      }}
      onClose={onClose}
    >
      <Checkbox.Group
        label={t("venues.hours.copy.targets")}
        value={selection}
        onChange={setSelection}
      >
        <SimpleGrid cols={2} verticalSpacing="lg" mt="sm">
          {otherWeekdays.map(weekday => (
            <Checkbox key={weekday} value={String(weekday)} label={formatWeekday(weekday)} />
          ))}
        </SimpleGrid>
      </Checkbox.Group>
    </ConfirmDialog>
  );
}
