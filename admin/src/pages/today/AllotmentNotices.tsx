import { Button } from "@mantine/core";
import type { AccessibleVenue } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { ActionNotice } from "@/components/ActionNotice";
import { getRoomsPath } from "@/core/paths";
import { useLocale } from "@/hooks/useLocale";
import { expiringAllotmentsQuery } from "@/queries/allotmentQueries";

/** One notice for each hotel among `venues` whose allotments are running out. */
export function AllotmentNotices({ venues }: { venues: AccessibleVenue[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: allotments = [] } = useQuery(expiringAllotmentsQuery);

  return venues.map(({ id, name }) => {
    const roomTypeNames = allotments
      .filter(allotment => allotment.venueId === id)
      .map(allotment => allotment.name[locale]);
    if (roomTypeNames.length === 0) return null;
    return (
      <ActionNotice
        key={id}
        title={t("today.allotments.title", { name })}
        description={t("today.allotments.description", { roomTypeNames })}
        action={
          <Button component={Link} to={getRoomsPath(id)} variant="default">
            {t("today.allotments.action")}
          </Button>
        }
      />
    );
  });
}
