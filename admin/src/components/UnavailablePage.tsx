import { Button } from "@mantine/core";
import { Compass, Lock } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { EmptyState } from "./EmptyState";
import { PageHeader } from "./PageHeader";

export function UnavailablePage({ reason }: { reason: "notFound" | "forbidden" }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t(`shell.${reason}.pageTitle`)} />
      <EmptyState
        icon={reason === "forbidden" ? Lock : Compass}
        title={t(`shell.${reason}.title`)}
        description={t(`shell.${reason}.description`)}
        action={
          <Button component={Link} to="/">
            {t("shell.goHome")}
          </Button>
        }
      />
    </>
  );
}
