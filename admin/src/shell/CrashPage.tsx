import { Button } from "@mantine/core";
import { TriangleAlert } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/EmptyState";

/** Shown when a page throws, or when its code cannot be fetched, as after a deployment. */
export function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      color="red"
      title={t("shell.crash.title")}
      description={t("shell.crash.description")}
      action={<Button onClick={() => window.location.reload()}>{t("shell.crash.reload")}</Button>}
    />
  );
}
