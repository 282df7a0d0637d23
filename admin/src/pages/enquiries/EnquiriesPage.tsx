import { Group, SegmentedControl } from "@mantine/core";
import { listStaffEnquiries } from "@meltem/api-client";
import { zEnquiryStatus } from "@meltem/api-client/zod";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { MailOpen, MessagesSquare } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { EmptyState } from "@/components/EmptyState";
import { NoMatchesState } from "@/components/NoMatchesState";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { VenueSelect } from "@/components/VenueSelect";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { useVenueFilter } from "@/hooks/useVenueFilter";
import classes from "./Enquiries.module.css";
import { EnquiryDetail } from "./EnquiryDetail";
import { EnquiryList } from "./EnquiryList";

const parametersSchema = z.object({
  status: zEnquiryStatus.optional().catch(undefined),
  page: z.coerce.number().int().min(1).catch(1),
  enquiryId: z.uuid().optional().catch(undefined),
});

export function EnquiriesPage(): ReactElement {
  const { t } = useTranslation();
  const residences = useCurrentMember().venues.filter(venue => venue.type === "residence");
  const { venueId } = useVenueFilter();
  const [parameters, updateParameters] = useUrlParameters();
  const { status, page, enquiryId } = parametersSchema.parse(parameters);
  const query = useQuery({
    queryKey: ["staffEnquiries", status, venueId, page],
    queryFn: async () => (await listStaffEnquiries({ query: { status, venueId, page } })).data,
    placeholderData: keepPreviousData,
  });
  const hasEnquiries = Boolean(query.data?.items.length);

  return (
    <>
      <PageHeader
        title={t("shell.sections.enquiries")}
        description={t("enquiries.description")}
        actions={
          <Group gap="xs" visibleFrom={enquiryId && "sm"}>
            <SegmentedControl
              aria-label={t("enquiries.status")}
              data={[
                { value: "", label: t("common.all") },
                ...zEnquiryStatus.options.map(value => ({
                  value,
                  label: t(`enquiries.statuses.${value}`),
                })),
              ]}
              value={status ?? ""}
              onChange={value => updateParameters({ status: value, page: null })}
            />
            {residences.length > 1 && (
              <VenueSelect
                venues={residences}
                placeholder={t("enquiries.allResidences")}
                clearable
                value={venueId ?? null}
                onChange={value => updateParameters({ venueId: value, page: null })}
              />
            )}
          </Group>
        }
      />
      <div className={classes.panes}>
        <div className={classes.listPane} data-secondary={enquiryId && true}>
          <QueryView query={query}>
            {enquiryPage =>
              hasEnquiries ? (
                <EnquiryList enquiryPage={enquiryPage} pageNumber={page} selectedId={enquiryId} />
              ) : (
                <NoEnquiries isFiltered={Boolean(status || venueId) || page > 1} />
              )
            }
          </QueryView>
        </div>
        {enquiryId && (
          <div className={classes.detailPane}>
            <EnquiryDetail
              key={enquiryId}
              id={enquiryId}
              onBack={() => updateParameters({ enquiryId: null })}
            />
          </div>
        )}
        {!enquiryId && hasEnquiries && (
          <div className={classes.detailPane} data-secondary>
            <EmptyState
              icon={MailOpen}
              title={t("enquiries.unselected.title")}
              description={t("enquiries.unselected.description")}
            />
          </div>
        )}
      </div>
    </>
  );
}

function NoEnquiries({ isFiltered }: { isFiltered: boolean }): ReactElement {
  const { t } = useTranslation();
  if (isFiltered) return <NoMatchesState description={t("enquiries.noMatches")} />;
  return (
    <EmptyState
      icon={MessagesSquare}
      title={t("enquiries.empty.title")}
      description={t("enquiries.empty.description")}
    />
  );
}
