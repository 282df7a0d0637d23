import { Card, Grid, Skeleton, Stack } from "@mantine/core";
import { listMapClosures } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListSkeleton } from "@/components/ListSkeleton";
import { MapCanvas } from "@/components/map/MapCanvas";
import { QueryView } from "@/components/QueryView";
import { SectionCard } from "@/components/SectionCard";
import { findEdgeAt, listSectionEdgeIds, toggleEdgeIds } from "@/domain/map/edgeSelection";
import type { Point } from "@/domain/map/geometry";
import { isOnLevel, type ProjectedMap } from "@/domain/map/projectedMap";
import { useLocale } from "@/hooks/useLocale";
import { ClosureList } from "./ClosureList";
import { ClosureOverlay } from "./ClosureOverlay";
import { MapLegend } from "./MapLegend";
import { SelectionCard } from "./SelectionCard";

const MAP_HEIGHT = { base: 380, md: 600 };
const MAP_COLUMN_SPAN = { base: 12, lg: 8 };
const SIDE_COLUMN_SPAN = { base: 12, lg: 4 };
const CLICK_TOLERANCE_PIXELS = 14;
/** Closures start and end by the clock. */
const REFETCH_INTERVAL_MS = 30_000;

export function ClosureEditor({ map }: { map: ProjectedMap }): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [level, setLevel] = useState<number | null>(null);
  const closuresQuery = useQuery({
    queryKey: ["mapClosures", useLocale()],
    queryFn: async () => (await listMapClosures()).data,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  function toggleEdges(edgeIds: string[]): void {
    setSelectedIds(currentIds => toggleEdgeIds(currentIds, edgeIds));
  }

  function handleMapClick(point: Point, pixelsPerMeter: number): void {
    const levelEdges = map.edges.filter(edge => isOnLevel(edge, level));
    const edge = findEdgeAt(levelEdges, point, CLICK_TOLERANCE_PIXELS / pixelsPerMeter);
    if (edge) toggleEdges(listSectionEdgeIds(map.edges, edge));
  }

  return (
    <Grid>
      <Grid.Col span={MAP_COLUMN_SPAN}>
        <Card padding="xs">
          <MapCanvas
            map={map}
            label={t("siteMap.mapLabel")}
            hint={t("siteMap.mapHint")}
            height={MAP_HEIGHT}
            level={level}
            onClick={handleMapClick}
            renderOverlay={transform => (
              <ClosureOverlay
                edges={map.edges}
                closures={closuresQuery.data ?? []}
                selectedIds={selectedIds}
                transform={transform}
              />
            )}
          />
          <MapLegend map={map} level={level} onLevelChange={setLevel} />
        </Card>
      </Grid.Col>
      <Grid.Col span={SIDE_COLUMN_SPAN}>
        <Stack>
          <SelectionCard
            edges={map.edges}
            selectedIds={selectedIds}
            onToggle={toggleEdges}
            onClear={() => setSelectedIds([])}
          />
          <SectionCard title={t("siteMap.closures.title")}>
            <QueryView query={closuresQuery} skeleton={<ListSkeleton rowCount={2} />}>
              {closures => <ClosureList closures={closures} />}
            </QueryView>
          </SectionCard>
        </Stack>
      </Grid.Col>
    </Grid>
  );
}

export function ClosureEditorSkeleton(): ReactElement {
  return (
    <Grid>
      <Grid.Col span={MAP_COLUMN_SPAN}>
        <Card padding="xs">
          <Skeleton h={MAP_HEIGHT} />
        </Card>
      </Grid.Col>
      <Grid.Col span={SIDE_COLUMN_SPAN}>
        <ListSkeleton rowCount={3} />
      </Grid.Col>
    </Grid>
  );
}
