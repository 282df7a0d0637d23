import { Button, CloseButton, Group, Paper, Text } from "@mantine/core";
import type { MapEdge } from "@meltem/api-client";
import { zCreateMapClosureRequest } from "@meltem/api-client/zod";
import { Search } from "lucide-react";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { SearchableSelect } from "@/components/SearchableSelect";
import { SectionCard } from "@/components/SectionCard";
import { groupEdgeIdsByName } from "@/domain/map/edgeSelection";
import { useLocale } from "@/hooks/useLocale";
import { ClosureDialog } from "./ClosureDialog";
import { getClosureName } from "./closureDisplay";

interface SelectionCardProps {
  edges: MapEdge[];
  selectedIds: string[];
  onToggle: (edgeIds: string[]) => void;
  onClear: () => void;
}

export function SelectionCard({
  edges,
  selectedIds,
  onToggle,
  onClear,
}: SelectionCardProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [searchText, setSearchText] = useState("");
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const edgeIdsByName = useMemo(() => groupEdgeIdsByName(edges, locale), [edges, locale]);

  const selectedEdges = edges.filter(edge => selectedIds.includes(edge.id));
  const edgeIds = selectedEdges.map(edge => edge.id);
  const isValid = zCreateMapClosureRequest.shape.edgeIds.safeParse(edgeIds).success;
  const meters = Math.round(selectedEdges.reduce((sum, edge) => sum + edge.meters, 0));
  const name = getClosureName(
    {
      edgeNames: selectedEdges.flatMap(edge => edge.name ?? []),
      edgeKinds: selectedEdges.map(edge => edge.kind),
    },
    t,
  );

  return (
    <SectionCard
      title={t("siteMap.selection.title")}
      description={t("siteMap.selection.description")}
    >
      <SearchableSelect
        aria-label={t("siteMap.selection.search")}
        placeholder={t("siteMap.selection.search")}
        leftSection={<Search size={18} />}
        data={[...edgeIdsByName.keys()]}
        value={null}
        searchValue={searchText}
        onSearchChange={setSearchText}
        onOptionSubmit={edgeName => onToggle(edgeIdsByName.get(edgeName) ?? [])}
        onDropdownClose={() => setSearchText("")}
      />
      {edgeIds.length > 0 && (
        <Paper shadow="none" role="status" bg="blue.1" p="xs" pl="md">
          <Group justify="space-between" wrap="nowrap" gap={0}>
            <div>
              <Text size="sm" fw={600}>
                {name}
              </Text>
              <Text size="xs">
                {selectedEdges.every(edge => edge.kind === "lift")
                  ? t("siteMap.allLevels")
                  : t("siteMap.selection.length", { meters })}
              </Text>
            </div>
            <CloseButton
              size={44}
              iconSize={18}
              variant="transparent"
              aria-label={t("siteMap.selection.clear")}
              onClick={onClear}
            />
          </Group>
        </Paper>
      )}
      {edgeIds.length > 0 && !isValid && (
        <Notice tone="warning">{t("siteMap.selection.tooLarge")}</Notice>
      )}
      <Button disabled={!isValid} onClick={() => setIsDialogOpen(true)}>
        {t("siteMap.selection.review")}
      </Button>
      {isDialogOpen && (
        <ClosureDialog
          name={name}
          edgeIds={edgeIds}
          onCreate={onClear}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </SectionCard>
  );
}
