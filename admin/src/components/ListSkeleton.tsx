import { Card, Group, Skeleton, Stack } from "@mantine/core";
import { range } from "@mantine/hooks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="status" aria-label={t("common.loading")}>
      <Stack gap="lg">
        {range(1, rowCount).map(rowNumber => (
          <Group key={rowNumber} wrap="nowrap">
            <Skeleton height={40} circle />
            <Stack gap="xs" flex={1}>
              <Skeleton height={12} width="35%" />
              <Skeleton height={12} width="60%" />
            </Stack>
            <Skeleton height={26} width={88} radius="xl" />
          </Group>
        ))}
      </Stack>
    </Card>
  );
}
