import { Card, SimpleGrid, Skeleton } from "@mantine/core";
import { range } from "@mantine/hooks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

const COLUMN_COUNT = 7;
const ROW_COUNT = 4;

export function GridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="status" aria-label={t("common.loading")}>
      <Skeleton height={16} width="30%" mb="lg" />
      <SimpleGrid cols={COLUMN_COUNT} spacing="xs">
        {range(1, COLUMN_COUNT * ROW_COUNT).map(cellNumber => (
          <Skeleton key={cellNumber} height={56} />
        ))}
      </SimpleGrid>
    </Card>
  );
}
