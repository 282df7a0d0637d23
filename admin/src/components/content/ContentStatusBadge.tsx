import { Badge } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ContentStatus } from "@/domain/contentStatus";

export function ContentStatusBadge({ status }: { status: ContentStatus }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge color={status === "archived" ? "gray" : "green"}>
      {t(`content.statuses.${status}`)}
    </Badge>
  );
}
