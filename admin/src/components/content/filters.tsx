import { Select } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CONTENT_STATUSES } from "@/domain/contentStatus";
import { useUrlParameters } from "@/hooks/useUrlParameters";

interface SelectFilterProps {
  parameterName: string;
  label: string;
  placeholder: string;
  options: { value: string; label: string }[];
}

/** Sets `?type=`. */
export function TypeFilter({ options }: Pick<SelectFilterProps, "options">): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectFilter
      parameterName="type"
      label={t("content.type")}
      placeholder={t("content.allTypes")}
      options={options}
    />
  );
}

/** Sets `?status=`. */
export function StatusFilter(): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectFilter
      parameterName="status"
      label={t("content.status")}
      placeholder={t("content.anyStatus")}
      options={CONTENT_STATUSES.map(value => ({ value, label: t(`content.statuses.${value}`) }))}
    />
  );
}

function SelectFilter({
  parameterName,
  label,
  placeholder,
  options,
}: SelectFilterProps): ReactElement {
  const [parameters, updateParameters] = useUrlParameters();
  return (
    <Select
      aria-label={label}
      placeholder={placeholder}
      data={options}
      clearable
      value={parameters[parameterName] ?? null}
      onChange={value => updateParameters({ [parameterName]: value })}
    />
  );
}
