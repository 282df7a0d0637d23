import { Skeleton, type SkeletonProps } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** A single skeleton that screen readers announce as loading. */
export function BlockSkeleton(props: SkeletonProps): ReactElement {
  const { t } = useTranslation();

  return <Skeleton role="status" aria-label={t("common.loading")} {...props} />;
}
