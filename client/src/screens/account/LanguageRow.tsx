import { useAtom } from "jotai";
import Languages from "lucide-react-native/icons/languages";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { LOCALES, type Locale } from "@/core/i18n";
import { localeAtom } from "@/state/locale";
import { ListRow } from "@/ui/components/ListRow";
import { OptionList } from "@/ui/components/OptionList";
import { Sheet } from "@/ui/components/Sheet";
import { Text } from "@/ui/components/Text";

/** Each name is in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Locale, string> = { tr: "Türkçe", en: "English" };
const LANGUAGE_OPTIONS = LOCALES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [locale, setLocale] = useAtom(localeAtom);
  const [isOpen, setIsOpen] = useState(false);

  function selectLocale(selectedLocale: Locale): void {
    setLocale(selectedLocale);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t("account.language.title")}
        value={LANGUAGE_NAMES[locale]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t("account.language.title")}
        closeLabel={t("common.close")}
        onClose={() => setIsOpen(false)}
      >
        <Text color="textSecondary">{t("account.language.hint")}</Text>
        <OptionList options={LANGUAGE_OPTIONS} value={locale} onChange={selectLocale} />
      </Sheet>
    </>
  );
}
