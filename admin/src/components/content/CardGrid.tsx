import { Card, Skeleton, Stack } from "@mantine/core";
import { range } from "@mantine/hooks";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import classes from "./Content.module.css";

const SKELETON_CARD_COUNT = 3;

export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  return <div className={classes.cardGrid}>{children}</div>;
}

export function CardGridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <div role="status" aria-label={t("common.loading")} className={classes.cardGrid}>
      {range(1, SKELETON_CARD_COUNT).map(cardNumber => (
        <Card key={cardNumber} padding={0}>
          <Skeleton radius={0} className={classes.cover} />
          <Stack gap="sm" p="md">
            <Skeleton height={18} width="55%" />
            <Skeleton height={14} width="80%" />
          </Stack>
        </Card>
      ))}
    </div>
  );
}
