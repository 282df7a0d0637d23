import { Button } from "@mantine/core";
import { ChevronRight } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { useVenueFilter } from "@/hooks/useVenueFilter";

interface ViewAllLinkProps {
  path: string;
  filters: Record<string, string>;
}

/** Opens the full list behind a card, for the same venue. */
export function ViewAllLink({ path, filters }: ViewAllLinkProps): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useVenueFilter();
  const search = new URLSearchParams(venueId ? { ...filters, venueId } : filters);
  return (
    <Button
      component={Link}
      to={`${path}?${search}`}
      variant="subtle"
      px="xs"
      mr="-xs"
      rightSection={<ChevronRight size={16} />}
    >
      {t("today.viewAll")}
    </Button>
  );
}
