import { TextInput } from "@mantine/core";
import { useDebouncedCallback } from "@mantine/hooks";
import { Search } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_SEARCH_LENGTH } from "./bookingFilters";

const DEBOUNCE_DELAY_MS = 300;

interface BookingSearchInputProps {
  value: string;
  onChange: (value: string) => void;
}

export function BookingSearchInput({ value, onChange }: BookingSearchInputProps): ReactElement {
  const { t } = useTranslation();
  // Null outside typing, so that the input follows the URL when the filters are reset.
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_DELAY_MS);

  return (
    <TextInput
      type="search"
      label={t("bookings.filters.search")}
      placeholder={t("bookings.filters.searchHint")}
      leftSection={<Search size={18} />}
      flex="2 1 14rem"
      autoComplete="off"
      maxLength={MAX_SEARCH_LENGTH}
      value={typedText ?? value}
      onChange={({ currentTarget }) => {
        setTypedText(currentTarget.value);
        reportChange(currentTarget.value);
      }}
      onBlur={() => {
        reportChange.flush();
        setTypedText(null);
      }}
    />
  );
}
