import { Card, Group, Skeleton, Stack } from "@mantine/core";
import { range } from "@mantine/hooks";
import type { ReactElement } from "react";
import { ListSkeleton } from "@/components/ListSkeleton";
import classes from "./Today.module.css";

const FIGURE_COUNT = 4;

export function TodaySkeleton(): ReactElement {
  return (
    <Stack>
      <Group>
        {range(1, FIGURE_COUNT).map(figureNumber => (
          <Card key={figureNumber} padding="md" flex="1 1 9.5rem">
            <Skeleton height={14} width="55%" mt="sm" mb="md" />
            <Skeleton height={34} width={56} />
          </Card>
        ))}
      </Group>
      <div className={classes.columns}>
        <ListSkeleton />
        <ListSkeleton />
      </div>
    </Stack>
  );
}
