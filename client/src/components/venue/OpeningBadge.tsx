import type { ReactElement } from "react";
import type { OpeningLabels } from "@/domain/venues/openingLabels";
import { Badge } from "@/ui/components/Badge";
import type { Tone } from "@/ui/tokens";

type OpeningBadgeProps = { opening: OpeningLabels | undefined; variant?: "soft" | "surface" };

const OPENING_TONES: Record<OpeningLabels["state"], Tone> = {
  open: "success",
  closesSoon: "warning",
  closed: "neutral",
};

export function OpeningBadge({ opening, variant }: OpeningBadgeProps): ReactElement | null {
  if (!opening) return null;
  return <Badge label={opening.label} tone={OPENING_TONES[opening.state]} variant={variant} />;
}
