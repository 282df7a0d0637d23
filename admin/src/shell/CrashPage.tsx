import { Button } from "@mantine/core";
import { TriangleAlert } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/EmptyState";
import { PageHeader } from "@/components/PageHeader";
import { StandalonePage } from "./StandalonePage";
import type { SectionName } from "./sections";

export function CrashPage(): ReactElement {
  return (
    <StandalonePage>
      <CrashState />
    </StandalonePage>
  );
}

export function SectionCrashPage({ section }: { section: SectionName }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t(`shell.sections.${section}`)} />
      <CrashState />
    </>
  );
}

/** Shown when a page throws, or when its code cannot be fetched, as after a deployment. */
function CrashState(): ReactElement {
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
