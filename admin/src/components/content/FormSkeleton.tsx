import { Card, SimpleGrid, Skeleton } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function FormSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="status" aria-label={t("common.loading")}>
      <Skeleton height={20} width={160} mb="lg" />
      <SimpleGrid cols={{ base: 1, sm: 2 }} verticalSpacing="xl">
        <Skeleton height={44} />
        <Skeleton height={44} />
        <Skeleton height={132} />
        <Skeleton height={132} />
        <Skeleton height={44} />
        <Skeleton height={44} />
      </SimpleGrid>
    </Card>
  );
}
