import type { SelectProps } from "@mantine/core";
import type { AccessibleVenue } from "@meltem/api-client";
import { Store } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SearchableSelect } from "./SearchableSelect";

interface VenueSelectProps extends Omit<SelectProps, "data"> {
  venues: AccessibleVenue[];
}

/** With `clearable`, it is a filter whose empty value means every venue. */
export function VenueSelect({ venues, ...selectProps }: VenueSelectProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SearchableSelect
      aria-label={selectProps.label ? undefined : t("common.venue")}
      placeholder={selectProps.clearable ? t("common.allVenues") : t("common.chooseVenue")}
      leftSection={<Store size={18} />}
      data={venues.map(({ id, name }) => ({ value: id, label: name }))}
      {...selectProps}
    />
  );
}
