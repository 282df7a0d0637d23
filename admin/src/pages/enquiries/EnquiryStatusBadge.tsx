import { Badge } from "@mantine/core";
import type { EnquiryStatus } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function EnquiryStatusBadge({ status }: { status: EnquiryStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge color={status === "new" ? "blue" : "green"}>{t(`enquiries.statuses.${status}`)}</Badge>
  );
}
