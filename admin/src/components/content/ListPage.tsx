import { Button } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import { type LucideIcon, Plus } from "lucide-react";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { matchesSearch } from "@/domain/search";
import { EmptyState } from "../EmptyState";
import { FilterBar } from "../FilterBar";
import { NoMatchesState } from "../NoMatchesState";
import { PageHeader } from "../PageHeader";
import { QueryView } from "../QueryView";
import { SearchInput } from "../SearchInput";

interface ListPageProps<Row> {
  /** Selects the page's texts. */
  section: "venues" | "events" | "programmes" | "articles" | "amenities";
  icon: LucideIcon;
  query: UseQueryResult<Row[]>;
  /** Defaults to the rows of a table. */
  skeleton?: ReactNode;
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
  skeleton,
  creationBlockedReason,
  creationBlockedAction,
  getName,
  filters,
  matchesFilters = () => true,
  renderRows,
}: ListPageProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const addButton = !creationBlockedReason && (
    <Button component={Link} to="new" leftSection={<Plus size={18} />}>
      {t(`${section}.add`)}
    </Button>
  );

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
      <NoMatchesState description={t("content.noMatches")} onReset={() => setSearchText("")} />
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
          <SearchInput label={t("content.search")} value={searchText} onChange={setSearchText} />
          {filters}
        </FilterBar>
      )}
      <QueryView query={query} skeleton={skeleton}>
        {renderMatches}
      </QueryView>
    </>
  );
}
