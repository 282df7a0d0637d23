import { Box, Group, Select } from "@mantine/core";
import { ArrowUpDown } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ProjectedMap } from "@/domain/map/projectedMap";
import { EDGE_STATUS_COLORS, EDGE_STATUSES } from "./closureDisplay";

interface MapLegendProps {
  map: ProjectedMap;
  level: number | null;
  onLevelChange: (level: number | null) => void;
}

export function MapLegend({ map, level, onLevelChange }: MapLegendProps): ReactElement {
  const { t } = useTranslation();
  const levels = [...new Set(map.nodes.map(node => node.level))].toSorted(
    (first, second) => first - second,
  );
  return (
    <Group gap="xs" mt="xs" pl="xs" fz="xs">
      {EDGE_STATUSES.map(status => (
        <Group key={status} gap={6} mr="xs">
          <Box w={18} h={6} bdrs="xl" bg={EDGE_STATUS_COLORS[status]} />
          {t(`siteMap.statuses.${status}`)}
        </Group>
      ))}
      <Group gap={6} mr="auto">
        <ArrowUpDown size={16} />
        {t("siteMap.edgeKinds.lift")}
      </Group>
      {levels.length > 1 && (
        <Select<number>
          w={150}
          aria-label={t("location.level")}
          placeholder={t("siteMap.allLevels")}
          clearable
          data={levels.map(value => ({ value, label: t("location.levelName", { level: value }) }))}
          value={level}
          onChange={onLevelChange}
        />
      )}
    </Group>
  );
}
