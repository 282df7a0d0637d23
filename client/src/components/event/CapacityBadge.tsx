import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatCapacity } from "@/domain/events/eventLabels";
import { LOW_CAPACITY_LIMIT } from "@/domain/events/sessions";
import { Badge } from "@/ui/components/Badge";
import { Text } from "@/ui/components/Text";

type CapacityBadgeProps = { remainingCapacity: number | undefined };

/** Renders nothing while the capacity is unknown. */
export function CapacityBadge({ remainingCapacity }: CapacityBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const label = formatCapacity(remainingCapacity, t);
  if (remainingCapacity === undefined || !label) return null;

  if (remainingCapacity === 0) return <Badge label={label} variant="solid" />;
  if (remainingCapacity <= LOW_CAPACITY_LIMIT) return <Badge label={label} tone="warning" />;
  return (
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  );
}
