import { Button, TextInput } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { type LucideIcon, Plus, Search, SearchX } from "lucide-react";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Link, useSearchParams } from "react-router";
import { matchesSearch } from "@/domain/search";
import { EmptyState } from "../EmptyState";
import { FilterBar } from "../FilterBar";
import { PageHeader } from "../PageHeader";
import { QueryView } from "../QueryView";

interface ListPageProps<Row> {
  /** Selects the page's texts. */
  section: "venues" | "events" | "programmes" | "articles" | "amenities";
  icon: LucideIcon;
  query: UseQueryResult<Row[]>;
  /** Set when the member cannot add a row. The empty state shows it. */
  creationBlockedReason?: string;
  /** Replaces the empty state's button while creation is blocked. */
  creationBlockedAction?: ReactNode;
  /** The search covers both languages. */
  getName: (row: Row) => { tr: string; en: string };
  /** Inputs that keep their values in the URL. */
  filters?: ReactNode;
  matchesFilters?: (row: Row) => boolean;
  renderRows: (rows: Row[]) => ReactNode;
}

export function ListPage<Row>({
  section,
  icon,
  query,
  creationBlockedReason,
  creationBlockedAction,
  getName,
  filters,
  matchesFilters = () => true,
  renderRows,
}: ListPageProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [, setSearchParams] = useSearchParams();
  const addButton = !creationBlockedReason && (
    <Button component={Link} to="new" leftSection={<Plus size={18} />}>
      {t(`${section}.add`)}
    </Button>
  );

  function resetFilters(): void {
    setSearchText("");
    setSearchParams({}, { replace: true });
  }

  function renderMatches(rows: Row[]): ReactNode {
    if (rows.length === 0) {
      return (
        <EmptyState
          icon={icon}
          title={t(`${section}.empty.title`)}
          description={creationBlockedReason ?? t(`${section}.empty.description`)}
          action={addButton || creationBlockedAction}
        />
      );
    }
    const matches = rows
      .filter(matchesFilters)
      .filter(row => matchesSearch(Object.values(getName(row)).join(" "), searchText));
    if (matches.length > 0) return renderRows(matches);
    return (
      <EmptyState
        icon={SearchX}
        title={t("common.nothingMatches")}
        description={t("content.noMatches")}
        action={
          <Button variant="default" onClick={resetFilters}>
            {t("common.resetFilters")}
          </Button>
        }
      />
    );
  }

  return (
    <>
      <PageHeader
        title={t(`shell.sections.${section}`)}
        description={t(`${section}.description`)}
        actions={addButton}
      />
      {query.data?.length !== 0 && (
        <FilterBar>
          <TextInput
            type="search"
            flex="2 1 16rem"
            aria-label={t("content.search")}
            placeholder={t("content.search")}
            leftSection={<Search size={18} />}
            value={searchText}
            onChange={event => setSearchText(event.currentTarget.value)}
          />
          {filters}
        </FilterBar>
      )}
      <QueryView query={query}>{renderMatches}</QueryView>
    </>
  );
}
