import { Group, SegmentedControl } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import type { StaleVersionReview, VisibleVersion } from "./useStaleVersion";

export function StaleVersionNotice({ review }: { review: StaleVersionReview }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={t("forms.stale.title")}>
      <Group gap="xs" justify="space-between">
        {t("forms.stale.description")}
        <SegmentedControl<VisibleVersion>
          aria-label={t("forms.stale.compare")}
          data={[
            { value: "edited", label: t("forms.stale.edited") },
            { value: "latest", label: t("forms.stale.latest") },
          ]}
          value={review.visibleVersion}
          onChange={review.showVersion}
        />
      </Group>
    </Notice>
  );
}
