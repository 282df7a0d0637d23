import { Box, Text } from "@mantine/core";
import type { Dashboard, StaffEnquiry } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { SectionCard } from "@/components/SectionCard";
import { AgeBadge } from "./AgeBadge";
import { ExpandableList } from "./ExpandableList";
import classes from "./Today.module.css";
import { ViewAllLink } from "./ViewAllLink";

const COLLAPSED_ROW_COUNT = 3;

interface EnquiriesCardProps {
  dashboard: Dashboard;
  enquiries: StaffEnquiry[];
}

export function EnquiriesCard({ dashboard, enquiries }: EnquiriesCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard
      title={t("today.enquiries.title")}
      actions={<ViewAllLink path="/enquiries" filters={{ status: "new" }} />}
    >
      {enquiries.length === 0 ? (
        <Text size="sm" c="dimmed">
          {t("today.enquiries.empty")}
        </Text>
      ) : (
        <ExpandableList collapsedRowCount={COLLAPSED_ROW_COUNT}>
          {enquiries.map(({ id, name, venueName, message, createdAt }) => (
            <li key={id}>
              <Link to={`/enquiries?enquiryId=${id}`} className={classes.row}>
                <Box flex={1} w={0}>
                  <Text size="sm" fw={600} truncate>
                    {name}
                  </Text>
                  <Text size="xs" c="dimmed" truncate>
                    {venueName} · {message}
                  </Text>
                </Box>
                <AgeBadge createdAt={createdAt} generatedAt={dashboard.generatedAt} />
              </Link>
            </li>
          ))}
        </ExpandableList>
      )}
    </SectionCard>
  );
}
