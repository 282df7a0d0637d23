import type { Venue } from "@meltem/api-client";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatPhoneNumber } from "@/domain/phone";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { FactRow } from "@/ui/components/FactRow";

export function ContactRows({ phone, email }: Pick<Venue, "phone" | "email">): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <>
      <FactRow
        icon={Phone}
        label={t("venue.contact.call")}
        value={formatPhoneNumber(phone)}
        onPress={() => openUrl(`tel:${phone}`)}
      />
      <FactRow
        icon={Mail}
        label={t("venue.contact.email")}
        value={email}
        onPress={() => openUrl(`mailto:${email}`)}
      />
    </>
  );
}
