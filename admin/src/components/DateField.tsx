import { DatePickerInput, type DatePickerInputProps } from "@mantine/dates";
import { Calendar } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function DateField(props: DatePickerInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DatePickerInput
      placeholder={t("content.chooseDate")}
      leftSection={<Calendar size={18} />}
      leftSectionPointerEvents="none"
      {...props}
    />
  );
}
