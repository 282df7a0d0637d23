import { SegmentedControl } from "@mantine/core";
import type { Locale } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LOCALE_OPTIONS } from "@/core/i18n";
import { useLocale } from "@/hooks/useLocale";

export function LanguageSwitch({ onChange }: { onChange: (locale: Locale) => void }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <SegmentedControl
      aria-label={t("common.language")}
      data={[...LOCALE_OPTIONS]}
      value={locale}
      onChange={onChange}
    />
  );
}
