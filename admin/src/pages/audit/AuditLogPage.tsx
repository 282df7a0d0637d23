import { type AuditPage, listAuditEntries } from "@meltem/api-client";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { History } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/EmptyState";
import { NextPageButton } from "@/components/NextPageButton";
import { NoMatchesState } from "@/components/NoMatchesState";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { AuditFilterBar } from "./AuditFilterBar";
import { AuditTable } from "./AuditTable";
import { auditFiltersSchema } from "./auditFilters";

export function AuditLogPage(): ReactElement {
  const { t } = useTranslation();
  const [parameters, updateParameters] = useUrlParameters();
  const filters = auditFiltersSchema.parse(parameters);
  const query = useInfiniteQuery({
    queryKey: ["auditEntries", filters],
    queryFn: async ({ pageParam }: { pageParam: number | null }) =>
      (await listAuditEntries({ query: { ...filters, cursor: pageParam ?? undefined } })).data,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  function renderPages({ pages }: { pages: AuditPage[] }): ReactElement {
    const entries = pages.flatMap(page => page.items);
    if (entries.length === 0)
      return <NoEntries isFiltered={Object.values(filters).some(Boolean)} />;
    return (
      <>
        <AuditTable entries={entries} />
        <NextPageButton query={query} label={t("audit.showOlder")} />
      </>
    );
  }

  return (
    <>
      <PageHeader title={t("shell.sections.audit")} description={t("audit.description")} />
      <AuditFilterBar filters={filters} onChange={updateParameters} />
      <QueryView query={query}>{renderPages}</QueryView>
    </>
  );
}

function NoEntries({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation();
  if (!isFiltered) {
    return (
      <EmptyState
        icon={History}
        title={t("audit.empty.title")}
        description={t("audit.empty.description")}
      />
    );
  }
  return <NoMatchesState description={t("audit.noMatches")} />;
}
