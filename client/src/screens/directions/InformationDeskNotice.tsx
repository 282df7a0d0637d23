import Phone from "lucide-react-native/icons/phone";
import RouteOff from "lucide-react-native/icons/route-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDestinationQuery } from "@/hooks/catalogue";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { Button } from "@/ui/components/Button";
import { Notice } from "@/ui/components/Notice";

export function InformationDeskNotice({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const phone = useDestinationQuery().data?.phone;

  return (
    <>
      <Notice tone="danger" icon={RouteOff} title={title} message={t("directions.noRoute.help")} />
      {phone ? (
        <Button
          icon={Phone}
          label={t("directions.callDesk")}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      ) : null}
    </>
  );
}
