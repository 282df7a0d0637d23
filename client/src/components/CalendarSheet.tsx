import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getIstanbulDate, type IsoDate } from "@/domain/time";
import { useCalendarLabels } from "@/hooks/useCalendarLabels";
import { useNow } from "@/hooks/useNow";
import { Calendar } from "@/ui/components/Calendar";
import { Sheet } from "@/ui/components/Sheet";
import type { DateStripProps } from "./DateStrip";

type CalendarSheetProps = DateStripProps & { visible: boolean; onClose(): void };

/** Closes once a date is picked. */
export function CalendarSheet({
  visible,
  onClose,
  onChange,
  markedLabel,
  ...calendarProps
}: CalendarSheetProps): ReactElement {
  const { t } = useTranslation();
  const calendarLabels = useCalendarLabels();
  const today = getIstanbulDate(useNow());

  function selectDate(date: IsoDate): void {
    onClose();
    onChange(date);
  }

  return (
    <Sheet
      visible={visible}
      title={t("bookings.datePicker.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
    >
      <Calendar
        {...calendarProps}
        today={today}
        labels={{ ...calendarLabels, marked: markedLabel }}
        onChange={selectDate}
      />
    </Sheet>
  );
}
