import { Progress, Stack, Text } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getOccupancyPercentage, type Occupancy } from "@/domain/occupancy";

export function OccupancyMeter({ bookedCount, capacity }: Occupancy): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap={4} maw="11rem">
      <Text size="xs" c={bookedCount === 0 ? "dimmed" : undefined}>
        {t("availability.occupancy", { bookedCount, capacity })}
      </Text>
      <Progress
        aria-hidden
        size="sm"
        color={bookedCount < capacity ? "blue" : "red"}
        value={getOccupancyPercentage([{ bookedCount, capacity }]) ?? 0}
      />
    </Stack>
  );
}
