import { Button, Divider, Text } from "@mantine/core";
import { getStaffEnquiry } from "@meltem/api-client";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { ChevronLeft } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactLinks } from "@/components/ContactLinks";
import { QueryView } from "@/components/QueryView";
import { SectionCard } from "@/components/SectionCard";
import { useFormatters } from "@/hooks/useFormatters";
import classes from "./Enquiries.module.css";
import { EnquiryReply } from "./EnquiryReply";
import { EnquiryStatusBadge } from "./EnquiryStatusBadge";

interface EnquiryDetailProps {
  id: string;
  onBack: () => void;
}

export function EnquiryDetail({ id, onBack }: EnquiryDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const queryClient = useQueryClient();
  const queryKey = ["staffEnquiry", id];
  const query = useQuery({
    queryKey,
    queryFn: async () => (await getStaffEnquiry({ path: { id } })).data,
  });

  return (
    <>
      <Button
        hiddenFrom="sm"
        variant="default"
        mb="sm"
        leftSection={<ChevronLeft size={18} />}
        onClick={onBack}
      >
        {t("enquiries.back")}
      </Button>
      <QueryView query={query}>
        {enquiry => (
          <SectionCard
            title={enquiry.name}
            description={`${enquiry.venueName} · ${formatDateTime(enquiry.createdAt)}`}
            actions={<EnquiryStatusBadge status={enquiry.status} />}
          >
            <div>
              <Text className={classes.message} mb="xs">
                {enquiry.message}
              </Text>
              <ContactLinks phone={enquiry.phone} email={enquiry.email} />
            </div>
            <Divider />
            <EnquiryReply
              enquiry={enquiry}
              onSuccess={answeredEnquiry => queryClient.setQueryData(queryKey, answeredEnquiry)}
              onError={() => queryClient.invalidateQueries()}
            />
          </SectionCard>
        )}
      </QueryView>
    </>
  );
}
